import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';

import { type Deletion, FormPage } from '@/components/form/FormPage';
import type { Form } from '@/components/form/useForm';
import { GonePage } from '@/components/sheets/GonePage';
import { figureText } from '@/domain/display/display';
import { costOf } from '@/domain/garage/entries';
import { activeLog, findLog, type Garage, type VehicleLog } from '@/domain/garage/garage';
import { type Expense, type FillUp, type FuelType, labelOf } from '@/domain/records';
import { useScreenDraft } from '@/store/drafts/screenDraft';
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

export function withFuelType(log: VehicleLog, fuelType: FuelType): VehicleLog {
  return { ...log, vehicle: { ...log.vehicle, fuelType } };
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
  const draft = useScreenDraft();
  const [{ log, original }] = useState(() => {
    const garage = selectGarage(getState());
    const found = id ? findEntry<Saved>(garage, kind, id) : undefined;
    const chosen = found ? findLog(garage, found.vehicleId) : activeLog(garage);
    if (!chosen) return { original: found };
    // A draft stays with its vehicle, and in the measure of the fuel that it was typed for.
    const { id: vehicleId, fuelType } = chosen.vehicle;
    const fixed = draft.fix('vehicle', { vehicleId, fuelType });
    const own = findLog(garage, fixed.vehicleId);
    return { original: found, log: own && withFuelType(own, fixed.fuelType) };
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
  const describe = (entry: Saved): string =>
    `${figureText(display.money(costOf(entry), entry.currency))} on ${formatDay(entry.date)}.`;
  const deletion: Deletion | undefined =
    original &&
    ((confirm) =>
      editor.remove(original, (garage) =>
        confirm(describe(findEntry<Saved>(garage, kind, original.id) ?? original)),
      ));
  return (
    <FormPage noun={labelOf(kind)} subtitle={log.vehicle.name} form={form} deletion={deletion}>
      {children}
    </FormPage>
  );
}
