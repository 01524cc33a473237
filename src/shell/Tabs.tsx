import { createElement, memo, type ReactElement, useCallback } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { TabView } from 'react-native-tab-view';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Layer, useInFront } from '@/components/sheets/Layer';
import { useBack } from '@/components/sheets/useBack';
import { useNavigate } from '@/components/useNavigate';
import { Crash } from '@/features/crash/Crash';
import { layout } from '@/styles';

import { TabBar } from './TabBar';
import { type TabKey, TABS } from './tabTable';

const TabScene = memo(function TabScene({ tab }: { tab: (typeof TABS)[number] }): ReactElement {
  return <ErrorBoundary Fallback={Crash}>{createElement(tab.screen())}</ErrorBoundary>;
});

export const Tabs = memo(function Tabs({ tab }: { tab: TabKey }): ReactElement {
  const { width } = useWindowDimensions();
  const navigate = useNavigate();
  const index = Math.max(
    TABS.findIndex(({ key }) => key === tab),
    0,
  );
  const select = useCallback(
    (next: number) => navigate.open('Home', next === 0 ? {} : { tab: TABS[next]?.key }),
    [navigate],
  );
  // Back leads to the Dashboard, and from there out of the app.
  useBack(useInFront() && index !== 0, () => select(0));

  return (
    <TabView
      lazy
      navigationState={{ index, routes: TABS }}
      onIndexChange={select}
      initialLayout={{ width }}
      tabBarPosition="bottom"
      animationEnabled={false}
      swipeEnabled={Platform.OS !== 'web' && !TABS[index]!.takesDrags}
      keyboardDismissMode="none"
      renderTabBar={() => <TabBar index={index} onSelect={select} />}
      renderScene={({ route }) => (
        <Layer inFront={route === TABS[index]} style={layout.fill}>
          <TabScene tab={route} />
        </Layer>
      )}
    />
  );
});
