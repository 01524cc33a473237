import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/fields/Chip';
import { useOptionSheet } from '@/components/fields/useOptionSheet';
import { useAppSelector } from '@/store/hooks';
import { selectLogs } from '@/store/selectors';
import { layout } from '@/styles';

import type { useView } from './view';

const OPTIONS = [
  { value: false, label: 'This vehicle' },
  { value: true, label: 'All vehicles' },
];

/** Draws nothing in a garage of one. */
export function VehiclesChip({
  choice: { allVehicles },
  choose,
}: ReturnType<typeof useView>): ReactElement | null {
  const pick = useOptionSheet();
  if (useAppSelector(selectLogs).length < 2) return null;
  const open = (): void =>
    pick({
      label: 'Vehicles',
      options: OPTIONS,
      value: allVehicles,
      onChange: (all) => choose({ allVehicles: all }),
    });
  return (
    <View style={layout.chips}>
      <Chip
        role="button"
        label={OPTIONS[Number(allVehicles)]!.label}
        selected={allVehicles}
        trailingIcon="expand"
        onPress={open}
      />
    </View>
  );
}
