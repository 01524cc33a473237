import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space, themedStyles } from '@/styles';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

interface Props<T extends string> extends FieldProps {
  options: readonly T[];
  /** Where an option is not its own label. */
  labels?: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
}

export function ChoiceField<T extends string>({
  options,
  labels,
  value,
  onChange,
  ...field
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labels?.[option] ?? option}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(() => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
