import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';

import { layout, useTheme } from '@/styles';
import { dayOf, formatDay } from '@/utils/calendar';
import { localDate, localTimestamp, wallTimeOf } from '@/utils/timestamp';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field, type FieldProps, useInputBox } from './Field';

export interface DateFieldProps extends FieldProps {
  mode: 'date' | 'datetime';
  /** `2026-03-05`, or with a time `2026-03-05T14:30`. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ mode, value, onChange, ...field }: DateFieldProps): ReactElement {
  const { scheme } = useTheme();
  // The latest that can be picked, while the picker is open.
  const [latest, setLatest] = useState<Date | null>(null);
  const box = useInputBox(latest !== null, field.error !== undefined);
  const shown = mode === 'date' ? formatDay(value) : `${formatDay(value)}, ${value.slice(11)}`;

  function open(): void {
    Keyboard.dismiss();
    setLatest(new Date());
  }

  function confirm(date: Date): void {
    setLatest(null);
    const timestamp = localTimestamp(date.getTime());
    const picked = mode === 'date' ? dayOf(timestamp) : wallTimeOf(timestamp);
    if (picked !== value) onChange(picked);
  }

  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={box}
      >
        <Text style={layout.fill}>{shown}</Text>
        <Icon name="calendar" color="muted" />
      </Pressable>
      <DateTimePicker
        isVisible={latest !== null}
        mode={mode}
        date={localDate(value)}
        maximumDate={latest ?? undefined}
        isDarkModeEnabled={scheme === 'dark'}
        onConfirm={confirm}
        onCancel={() => setLatest(null)}
      />
    </Field>
  );
}
