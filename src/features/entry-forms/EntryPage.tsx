import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';

import { FormPage } from '@/components/form/FormPage';
import type { Form } from '@/components/form/useForm';
import { GonePage } from '@/components/sheets/GonePage';
import { figureText } from '@/domain/display/display';
import { costOf } from '@/domain/garage/entries';
import { activeLog, findLog, type Garage, type VehicleLog } from '@/domain/garage/garage';
import { type Expense, type FillUp, labelOf } from '@/domain/records';
import { useGetState } from '@/store/hooks';
import { selectGarage } from '@/store/selectors';
import type { RecordEditor } from '@/store/useRecordEditor';
import { formatDay } from '@/utils/calendar';

export interface EntryFormProps<Saved> {
  log: VehicleLog;
  original?: Saved;
}

function findEntry<Saved extends FillUp | Expense>(
  garage: Garage,
  kind: Saved['kind'],
  id: string,
): Saved | undefined {
  for (const log of garage.logs) {
    const entries = kind === 'fillUp' ? log.fillUps : log.expenses;
    const found = entries.findLast(({ record }) => record.id === id);
    if (found) return found.record as Saved;
  }
}

interface RouteProps<Saved extends FillUp | Expense> {
  kind: Saved['kind'];
  /** The entry to edit. A new one goes to the active vehicle. */
  id?: string;
  Fields: ComponentType<EntryFormProps<Saved>>;
}

/** Finds a form's entry and vehicle once, as it opens. */
export function EntryRoute<Saved extends FillUp | Expense>({
  kind,
  id,
  Fields,
}: RouteProps<Saved>): ReactElement {
  const getState = useGetState();
  const [{ log, original }] = useState(() => {
    const garage = selectGarage(getState());
    const found = id ? findEntry<Saved>(garage, kind, id) : undefined;
    return { original: found, log: found ? findLog(garage, found.vehicleId) : activeLog(garage) };
  });
  if (id && !original) return <GonePage noun={labelOf(kind)} />;
  return log ? <Fields log={log} original={original} /> : <GonePage noun="vehicle" />;
}

interface Props<Draft, Saved extends FillUp | Expense> extends EntryFormProps<Saved> {
  kind: Saved['kind'];
  form: Form<Draft>;
  editor: RecordEditor<Saved>;
  children: ReactNode;
}

/** The page around a fill-up's or an expense's fields. */
export function EntryPage<Draft, Saved extends FillUp | Expense>({
  kind,
  log,
  original,
  form,
  editor,
  children,
}: Props<Draft, Saved>): ReactElement {
  const { display } = editor.subject;
  const deletion = original && {
    warning: `${figureText(display.money(costOf(original), original.currency))} on ${formatDay(original.date)}.`,
    run: () => editor.remove(original, async () => true).then(() => {}),
  };
  return (
    <FormPage noun={labelOf(kind)} subtitle={log.vehicle.name} form={form} deletion={deletion}>
      {children}
    </FormPage>
  );
}
