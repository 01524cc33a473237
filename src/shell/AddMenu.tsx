import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { layout } from '@/styles';

interface Props {
  onFillUp: () => void;
  onExpense: () => void;
  onClose: () => void;
}

export function AddMenu({ onFillUp, onExpense, onClose }: Props): ReactElement {
  const items = [
    { label: 'Fill-up', hint: 'Fuel or a charge', icon: 'fuel', onPress: onFillUp },
    {
      label: 'Expense',
      hint: 'Service, insurance, tolls, parking',
      icon: 'expense',
      onPress: onExpense,
    },
  ] as const;
  return (
    <BottomSheet title="New entry" onClose={onClose}>
      <View style={layout.content}>
        {items.map(({ label, hint, icon, onPress }, index) => (
          <ListRow
            key={label}
            aria-label={label}
            first={index === 0}
            last={index === items.length - 1}
            onPress={onPress}
          >
            <IconBadge icon={icon} />
            <View style={layout.fill}>
              <Text preset="strong">{label}</Text>
              <Text preset="detail" color="muted">
                {hint}
              </Text>
            </View>
          </ListRow>
        ))}
      </View>
    </BottomSheet>
  );
}
