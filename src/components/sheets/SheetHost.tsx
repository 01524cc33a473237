import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { layout } from '@/styles';

import { Layer } from './Layer';

export interface Sheets {
  /** Puts a sheet in front of everything else. `onClosed` is called however it goes. */
  open: (render: (close: () => void) => ReactNode, onClosed?: () => void) => void;
  closeAll: () => void;
}

interface Sheet {
  key: number;
  content: ReactNode;
  onClosed?: () => void;
}

const SheetsContext = createContext<Sheets | null>(null);
const SheetOpen = createContext(false);

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it.');
  return sheets;
}

export function useSheetOpen(): boolean {
  return useContext(SheetOpen);
}

function createSheets(show: (stack: Sheet[]) => void): Sheets {
  let lastKey = 0;
  let stack: Sheet[] = [];
  function change(next: Sheet[]): void {
    Keyboard.dismiss();
    if (next.length === stack.length) return;
    const closed = stack.filter((sheet) => !next.includes(sheet));
    show((stack = next));
    for (const sheet of closed) sheet.onClosed?.();
  }
  return {
    open: (render, onClosed) => {
      const key = ++lastKey;
      const content = render(() => change(stack.filter((sheet) => sheet.key !== key)));
      change([...stack, { key, content, onClosed }]);
    },
    closeAll: () => change([]),
  };
}

/** The menus, small sheets and questions over the screens. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [stack, setStack] = useState<Sheet[]>([]);
  const sheets = useMemo(() => createSheets(setStack), []);

  return (
    <SheetsContext value={sheets}>
      <Layer inFront={stack.length === 0} style={layout.fill}>
        <SheetOpen value={stack.length > 0}>{children}</SheetOpen>
      </Layer>
      {stack.map(({ key, content }, index) => (
        <Layer key={key} inFront={index === stack.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </Layer>
      ))}
    </SheetsContext>
  );
}
