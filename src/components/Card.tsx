import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, space, themedStyles } from '@/styles';

import { Text } from './Text';

/** How much narrower a card's content is than the card. */
export const CARD_INSET = 2 * space.lg;

interface Props {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title && (
        <Text preset="label" color="muted" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    padding: space.lg,
    gap: space.xs,
  },
}));
