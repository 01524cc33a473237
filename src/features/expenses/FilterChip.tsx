import type { ReactElement } from 'react';

import { Chip } from '@/components/fields/Chip';
import { type Option, OptionList } from '@/components/fields/OptionList';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheets } from '@/components/sheets/SheetHost';

interface Props<T> {
  title: string;
  /** The name for no filter. */
  everything: string;
  values: readonly T[];
  labelOf: (value: T) => string;
  value: T | null;
  onChange: (value: T | null) => void;
}

/** Shows a filter's value, and opens its list. */
export function FilterChip<T>({
  title,
  everything,
  values,
  labelOf,
  value,
  onChange,
}: Props<T>): ReactElement {
  const sheets = useSheets();

  function open(): void {
    const options: Option<T | null>[] = [
      { value: null, label: everything },
      ...values.map((each) => ({ value: each, label: labelOf(each) })),
    ];
    sheets.open((close) => (
      <BottomSheet title={title} onClose={close}>
        <OptionList
          label={title}
          options={options}
          value={value}
          onChange={(picked) => {
            close();
            onChange(picked);
          }}
        />
      </BottomSheet>
    ));
  }

  return (
    <Chip
      role="button"
      name={value === null ? everything : `${title}: ${labelOf(value)}`}
      label={value === null ? everything : labelOf(value)}
      selected={value !== null}
      trailingIcon="expand"
      onPress={open}
    />
  );
}
