import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout, size, space, themedStyles } from '@/styles';

import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons, at the right. */
  children?: ReactNode;
}

export function Header({ title, subtitle, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.content, styles.header]}>
      <View style={layout.fill}>
        <Text preset="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text preset="detail" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch + space.lg,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
}));
