import { type ComponentType, useMemo } from 'react';

import { useSheets } from '@/components/sheets/SheetHost';
import { useAsk } from '@/components/sheets/useAsk';
import type { VehicleLog } from '@/domain/garage/garage';
import type { Expense, FillUp } from '@/domain/records';
import type { EntryFormProps } from '@/features/entry-forms/EntryPage';
import { ExpenseForm } from '@/features/entry-forms/ExpenseForm';
import { FillUpForm } from '@/features/entry-forms/FillUpForm';
import { GaragePage } from '@/features/garage/GaragePage';
import { ImportPage } from '@/features/import/ImportPage';
import { SettingsPage } from '@/features/settings/SettingsPage';
import { VehicleForm } from '@/features/vehicle-form/VehicleForm';
import { pickFile } from '@/services/files';
import { useGetState } from '@/store/hooks';
import { selectActiveLog, selectLogs } from '@/store/selectors';
import { messageOf } from '@/utils/errors';

import { AddMenu } from './AddMenu';

export interface Navigation {
  openGarage: () => void;
  openSettings: () => void;
  openAddMenu: () => void;
  openVehicle: (log?: VehicleLog) => void;
  openFillUp: (original?: FillUp) => void;
  openExpense: (original?: Expense) => void;
  openImport: () => void;
}

/** Every way from one screen to another. */
export function useNavigation(
  showDashboard: () => void,
  confirm: (message: string) => void,
): Navigation {
  const sheets = useSheets();
  const ask = useAsk();
  const getState = useGetState();

  return useMemo(() => {
    function goHome(): void {
      sheets.closeAll();
      showDashboard();
    }

    function openEntry<Saved>(Form: ComponentType<EntryFormProps<Saved>>, original?: Saved): void {
      const log = selectActiveLog(getState());
      if (!log) return;
      const onDone = (message: string): void => {
        sheets.closeAll();
        confirm(message);
      };
      // Closing the "+" menu here also means that a double tap opens one form.
      sheets.closeAll();
      sheets.open((close) => (
        <Form log={log} original={original} onClose={close} onDone={onDone} />
      ));
    }

    function openVehicle(log?: VehicleLog): void {
      const isFirst = selectLogs(getState()).length === 0;
      sheets.open((close) => (
        <VehicleForm
          log={log}
          onClose={close}
          onDone={() => (isFirst || selectLogs(getState()).length === 0 ? goHome() : close())}
        />
      ));
    }

    async function openImport(closeRefused?: () => void): Promise<void> {
      try {
        const picked = await pickFile();
        if (!picked) return;
        closeRefused?.();
        const onDone = (): void => {
          goHome();
          confirm('Import finished');
        };
        sheets.open((close) => (
          <ImportPage
            picked={picked}
            onPickAnother={() => openImport(close)}
            onClose={close}
            onDone={onDone}
          />
        ));
      } catch (error) {
        await ask({
          title: 'The file could not be opened',
          message: messageOf(error),
          answers: [],
          cancel: 'Close',
        });
      }
    }

    const openFillUp = (original?: FillUp): void => openEntry(FillUpForm, original);
    const openExpense = (original?: Expense): void => openEntry(ExpenseForm, original);
    return {
      openVehicle,
      openFillUp,
      openExpense,
      openImport,
      openGarage: () =>
        sheets.open((close) => (
          <GaragePage onAdd={openVehicle} onEdit={openVehicle} onClose={close} />
        )),
      openSettings: () =>
        sheets.open((close) => <SettingsPage onImport={openImport} onClose={close} />),
      openAddMenu: () =>
        sheets.open((close) => (
          <AddMenu onFillUp={openFillUp} onExpense={openExpense} onClose={close} />
        )),
    };
  }, [sheets, ask, getState, showDashboard, confirm]);
}
