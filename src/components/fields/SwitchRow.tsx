import type { ReactElement } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';

import { layout, size, themedStyles, useTheme } from '@/styles';

import { Text } from '../Text';

interface Props {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={layout.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text preset="strong">{label}</Text>
        <Text preset="detail" color="muted">
          {hint}
        </Text>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.switchThumb}
        {...(Platform.OS === 'web' && {
          activeThumbColor: colors.switchThumb,
          style: styles.webSwitch,
        })}
      />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  words: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  webSwitch: { width: size.touch, height: size.touch / 2 },
}));
