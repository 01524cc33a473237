import type { ComponentProps } from 'react';

import { BottomSheet } from '../sheets/BottomSheet';
import { useSheets } from '../sheets/SheetHost';
import { OptionList } from './OptionList';

/** Opens a list in a sheet, which closes as an option is picked. */
export function useOptionSheet(): <T>(list: ComponentProps<typeof OptionList<T>>) => void {
  const sheets = useSheets();
  return (list) =>
    sheets.open((close) => (
      <BottomSheet title={list.label} onClose={close}>
        <OptionList
          {...list}
          onChange={(picked) => {
            close();
            list.onChange(picked);
          }}
        />
      </BottomSheet>
    ));
}
