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
  /** Puts a sheet in front of everything else. */
  open: (render: (close: () => void) => ReactNode) => void;
  closeAll: () => void;
}

const SheetsContext = createContext<Sheets | null>(null);

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it.');
  return sheets;
}

/** The stack of sheets over the main screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [stack, setStack] = useState<{ key: number; content: ReactNode }[]>([]);

  const sheets = useMemo((): Sheets => {
    let lastKey = 0;
    const change = (next: Parameters<typeof setStack>[0]): void => {
      Keyboard.dismiss();
      setStack(next);
    };
    return {
      open: (render) => {
        const key = ++lastKey;
        const content = render(() => change((open) => open.filter((sheet) => sheet.key !== key)));
        change((open) => [...open, { key, content }]);
      },
      closeAll: () => change([]),
    };
  }, []);

  return (
    <SheetsContext value={sheets}>
      <Layer inFront={stack.length === 0} style={layout.fill}>
        {children}
      </Layer>
      {stack.map(({ key, content }, index) => (
        <Layer key={key} inFront={index === stack.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </Layer>
      ))}
    </SheetsContext>
  );
}
