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
  vehicleId: string;
  navigation: Navigation;
}

export const Tabs = memo(function Tabs({
  index,
  onIndexChange,
  vehicleId,
  navigation,
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  // Back leads to the Dashboard, and from there out of the app.
  useBack(useInFront() && index !== 0, () => onIndexChange(0));

  // Keyed by vehicle, so that another one starts at the top and unfiltered.
  const scenes = useMemo(() => {
    const { openFillUp, openExpense } = navigation;
    return {
      dashboard: <Dashboard key={vehicleId} onAddFillUp={openFillUp} />,
      fillUps: <FillUps key={vehicleId} onAdd={openFillUp} onEdit={openFillUp} />,
      expenses: <Expenses key={vehicleId} onAdd={openExpense} onEdit={openExpense} />,
    };
  }, [navigation, vehicleId]);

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
