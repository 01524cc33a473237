import type { Day } from '@/utils/calendar';

import type { Display } from '../display/display';
import { MONEY } from '../records/quantities';
import type { CategoryId, Expense } from '../records';
import { readDay } from './dateFields';
import { collect, type EntryContext, type FormResult, type FormSubject } from './form';
import { NumberField } from './numberField';
import { checkOdometer, odometerField } from './odometerField';
import { readNote } from './textFields';

export interface ExpenseDraft {
  /** Null until the driver picks one. */
  date: Day | null;
  categoryId: CategoryId;
  amount: string;
  odometer: string;
  note: string;
}

function amountField(display: Display): NumberField {
  return new NumberField('amount', MONEY, display);
}

export function expenseDraft({ original, display }: FormSubject<Expense>): ExpenseDraft {
  return {
    date: null,
    categoryId: original?.categoryId ?? 'service',
    amount: amountField(display).textOf(original?.amount),
    odometer: odometerField(display).textOf(original?.odometerKm),
    note: original?.note ?? '',
  };
}

export function readExpense(
  draft: ExpenseDraft,
  subject: FormSubject<Expense>,
  { log, now }: EntryContext,
): FormResult<ExpenseDraft, Expense> {
  const { id, original, display } = subject;
  const date = readDay(draft.date, now, original?.date);
  const odometer = odometerField(display).readOptional(draft.odometer, original?.odometerKm);
  const when = date.value ? { date: date.value, day: date.value, instant: null } : null;
  const check = checkOdometer(odometer, when, subject, log);

  const read = collect({
    amount: amountField(display).read(draft.amount, original?.amount),
    date,
    odometer: check.reading,
    note: readNote(draft.note, original?.note),
  });
  if ('errors' in read) return read;

  const { odometer: odometerKm, ...values } = read.values;
  const record: Expense = {
    kind: 'expense',
    id,
    updatedAt: now,
    deleted: false,
    vehicleId: log.vehicle.id,
    currency: (original ?? display.settings).currency,
    categoryId: draft.categoryId,
    odometerKm,
    ...values,
  };
  return { record, questions: check.questions };
}
