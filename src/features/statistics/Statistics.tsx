import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { CARD_INSET } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ScrollPage } from '@/components/ScrollPage';
import { useNavigate } from '@/components/useNavigate';
import { wordsFor } from '@/domain/display/fuelWords';
import { layout, size, space, themedStyles, useTwoColumns } from '@/styles';

import { CategoryCard, MonthlyCostCard } from './costCards';
import { DistanceCard } from './DistanceCard';
import { EconomyCard, PriceCard } from './fuelCards';
import { RangeBar } from './RangeBar';
import { Summary } from './Summary';
import { VehiclesChip } from './VehiclesChip';
import { useView } from './view';
import { YearCard } from './YearCard';

export function Statistics(): ReactElement {
  const styles = useStyles();
  const navigate = useNavigate();
  const controls = useView();
  const { view } = controls;
  const { width: windowWidth } = useWindowDimensions();
  const isWide = useTwoColumns();
  const isEmpty = view.logs.every(
    ({ fillUps, expenses, readings }) => fillUps.length + expenses.length + readings.length === 0,
  );

  if (isEmpty) {
    const { fillUp } = wordsFor(view.logs[0]?.vehicle.fuelType ?? 'petrol');
    return (
      <ScrollPage>
        <VehiclesChip {...controls} />
        <EmptyState
          icon="statistics"
          title="Nothing to chart yet"
          message={`Your ${fillUp}s and expenses show here as costs, economy and distance.`}
        >
          <Button label={`Add ${fillUp}`} onPress={() => navigate.open('FillUp')} />
        </EmptyState>
      </ScrollPage>
    );
  }

  const width = Math.min(windowWidth, isWide ? size.wideContent : size.content) - 2 * space.lg;
  const card = { view, room: (isWide ? (width - space.md) / 2 : width) - CARD_INSET };
  const content = [layout.content, isWide && layout.wide];
  const column = [layout.stack, isWide && layout.fill];
  return (
    <>
      <View style={[content, styles.bar]}>
        <RangeBar {...controls} />
      </View>
      <ScrollView
        contentContainerStyle={[content, layout.stack, styles.page, isWide && styles.columns]}
      >
        <View style={column}>
          <VehiclesChip {...controls} />
          <Summary {...card} />
          <MonthlyCostCard {...card} />
          <CategoryCard {...card} />
        </View>
        <View style={column}>
          <EconomyCard {...card} />
          <PriceCard {...card} />
          <DistanceCard {...card} />
          <YearCard logs={view.logs} display={view.display} />
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(() => ({
  bar: { paddingBottom: space.sm },
  page: { paddingBottom: space.lg },
  columns: { flexDirection: 'row' },
}));
