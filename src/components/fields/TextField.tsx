import { type ReactElement, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { size, space, textPresets, themedStyles, useTheme } from '@/styles';

import { Text } from '../Text';
import { Field, type FieldProps, useInputBox } from './Field';

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'value'
      | 'onChangeText'
      | 'autoFocus'
      | 'placeholder'
      | 'multiline'
      | 'onSubmitEditing'
      | 'autoCorrect'
    > {
  ref?: Ref<TextInput>;
  /** Brings up the decimal keypad. */
  numeric?: boolean;
  /** For a value that the app filled in, so that typing replaces it. */
  selectOnFocus?: boolean;
  /** Shown after the text, and read out after the label. */
  unit?: string;
}

export function TextField({
  label,
  hint,
  error,
  style,
  numeric,
  selectOnFocus,
  unit,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useInputBox(focused, error !== undefined);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={box}>
        <TextInput
          {...input}
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          keyboardType={numeric ? 'decimal-pad' : 'default'}
          keyboardAppearance={scheme}
          autoComplete="off"
          selectTextOnFocus={selectOnFocus && Platform.OS !== 'web'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={({ target }) => {
            setFocused(true);
            // react-native-web selects a moment late, which swallows a quick first key.
            if (selectOnFocus && Platform.OS === 'web')
              (target as unknown as HTMLInputElement).select();
          }}
          onBlur={() => setFocused(false)}
          style={[styles.input, numeric && styles.numeric, input.multiline && styles.multiline]}
        />
        {unit && (
          <Text aria-hidden preset="detail" color="muted">
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  // A line height would push the text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    fontSize: textPresets.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numeric: { ...textPresets.title, lineHeight: undefined },
  multiline: {
    minHeight: size.touch + space.xl,
    paddingVertical: space.md,
    textAlignVertical: 'top',
    // Phones grow a multi-line input with its text; a browser has to be told to.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
}));
