import { memo, type ReactElement, useMemo } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { TabView } from 'react-native-tab-view';

import { Layer, useInFront } from '@/components/sheets/Layer';
import { useBack } from '@/components/sheets/useBack';
import { Dashboard } from '@/features/dashboard/Dashboard';
import { Expenses } from '@/features/expenses/Expenses';
import { FillUps } from '@/features/fill-ups/FillUps';
import { layout } from '@/styles';

import { TabBar, TABS } from './TabBar';
import type { Navigation } from './useNavigation';

interface Props {
  index: number;
  onIndexChange: (index: number) => void;
  navigation: Navigation;
}

export const Tabs = memo(function Tabs({ index, onIndexChange, navigation }: Props): ReactElement {
  const { width } = useWindowDimensions();
  // Back leads to the Dashboard, and from there out of the app.
  useBack(useInFront() && index !== 0, () => onIndexChange(0));

  const scenes = useMemo(() => {
    const { openFillUp, openExpense } = navigation;
    return {
      dashboard: <Dashboard onAddFillUp={openFillUp} />,
      fillUps: <FillUps onAdd={openFillUp} onEdit={openFillUp} />,
      expenses: <Expenses onAdd={openExpense} onEdit={openExpense} />,
    };
  }, [navigation]);

  return (
    <TabView
      lazy
      navigationState={{ index, routes: TABS }}
      onIndexChange={onIndexChange}
      initialLayout={{ width }}
      tabBarPosition="bottom"
      animationEnabled={false}
      swipeEnabled={Platform.OS !== 'web'}
      keyboardDismissMode="none"
      renderTabBar={() => (
        <TabBar index={index} onSelect={onIndexChange} onAdd={navigation.openAddMenu} />
      )}
      renderScene={({ route }) => (
        <Layer inFront={route === TABS[index]} style={layout.fill}>
          {scenes[route.key]}
        </Layer>
      )}
    />
  );
});
