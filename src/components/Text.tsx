import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type ColorName, type TextPreset, textPresets, useTheme } from '@/styles';

interface Props extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  preset = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[presets[preset], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const presets = StyleSheet.create(textPresets);
