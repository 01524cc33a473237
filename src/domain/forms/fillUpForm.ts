import { dayOf, formatDay } from '@/utils/calendar';
import { instantOf, type WallTime } from '@/utils/timestamp';

import { figureText } from '../display/display';
import { scaled } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';
import type { FillUp, FuelType } from '../records';
import { measureOf } from '../records/units';
import { readMoment } from './dateFields';
import {
  collect,
  type EntryContext,
  type FormResult,
  type FormSubject,
  type Question,
} from './form';
import { checkOdometer, odometerField } from './odometerField';
import { completePump, likelyEditOrder, type PumpDraft, type PumpFields, pumpFields } from './pump';
import { readNote } from './textFields';

export interface FillUpDraft extends PumpDraft {
  /** Null until the driver picks one. */
  date: WallTime | null;
  odometer: string;
  fullTank: boolean;
  missedPrevious: boolean;
  note: string;
}

type Subject = FormSubject<FillUp>;

function fuelTypeOf({ original }: Subject, log: VehicleLog): FuelType {
  return (original ?? log.vehicle).fuelType;
}

export function fillUpPumpFields(subject: Subject, log: VehicleLog): PumpFields {
  return pumpFields(subject.display, measureOf(fuelTypeOf(subject, log)));
}

function lastPrice({ fillUps, vehicle }: VehicleLog, currency: string): string | undefined {
  return fillUps.findLast(
    ({ record }) => record.fuelType === vehicle.fuelType && record.currency === currency,
  )?.record.unitPrice;
}

export function fillUpDraft(subject: Subject, log: VehicleLog): FillUpDraft {
  const { original, display } = subject;
  const fields = fillUpPumpFields(subject, log);
  const draft: FillUpDraft = {
    date: null,
    odometer: odometerField(display).textOf(original?.odometerKm),
    volume: fields.volume.textOf(original?.volume),
    price: fields.price.textOf(original?.unitPrice ?? lastPrice(log, display.settings.currency)),
    total: fields.total.textOf(original?.total),
    edited: ['total', 'volume', 'price'],
    computed: null,
    fullTank: original?.fullTank ?? true,
    missedPrevious: original?.missedPrevious ?? false,
    note: original?.note ?? '',
  };
  return original ? { ...draft, edited: likelyEditOrder(draft, fields) } : draft;
}

function volumeQuestions(
  record: FillUp,
  { original, display }: Subject,
  log: VehicleLog,
): Question[] {
  const questions: Question[] = [];
  const km = scaled(record.odometerKm);
  const volume = scaled(record.volume);
  const measure = measureOf(record.fuelType);
  const much = (amount: number): string => figureText(display.volume(amount, measure));
  const volumeChanged = record.volume !== original?.volume;

  const { tankCapacity, fuelType } = log.vehicle;
  const capacity =
    tankCapacity && measureOf(fuelType) === measure ? scaled(tankCapacity) : Infinity;
  if (volumeChanged && volume * 10 > capacity * 11) {
    questions.push({
      title: 'More than the tank holds',
      detail: `${much(volume)} is more than the tank capacity of ${much(capacity)}.`,
    });
  }

  if (volumeChanged || record.odometerKm !== original.odometerKm) {
    const twin = log.fillUps.find(
      (entry) => entry.km === km && entry.volume === volume && entry.record.id !== record.id,
    );
    if (twin) {
      questions.push({
        title: 'This looks like a duplicate',
        detail: `Your fill-up on ${formatDay(twin.day)} has the same odometer and volume.`,
      });
    }
  }
  return questions;
}

export function readFillUp(
  typed: FillUpDraft,
  subject: Subject,
  { log, now }: EntryContext,
): FormResult<FillUpDraft, FillUp> {
  const { id, original, display } = subject;
  const fields = fillUpPumpFields(subject, log);
  const draft = completePump(typed, fields);
  const date = readMoment(draft.date, now, original?.date);
  const odometer = odometerField(display).read(draft.odometer, original?.odometerKm);

  // A fill-up dated now follows everything saved so far, also within the same second.
  const afterNow = draft.date === null && !original ? 1000 : 0;
  const when = date.value
    ? { date: date.value, day: dayOf(date.value), instant: instantOf(date.value) + afterNow }
    : null;
  const check = checkOdometer(odometer, when, subject, log);

  const read = collect({
    odometer: check.reading,
    volume: fields.volume.read(draft.volume, original?.volume),
    price: fields.price.read(draft.price, original?.unitPrice),
    total: fields.total.read(draft.total, original?.total),
    date,
    note: readNote(draft.note, original?.note),
  });
  if ('errors' in read) {
    // The number that would be computed is empty only because another is wrong.
    const [toCompute, ...sources] = draft.edited;
    if (draft[toCompute] === '' && sources.some((name) => read.errors[name]))
      delete read.errors[toCompute];
    return read;
  }

  const { odometer: odometerKm, price: unitPrice, ...values } = read.values;
  const record: FillUp = {
    kind: 'fillUp',
    id,
    updatedAt: now,
    deleted: false,
    vehicleId: log.vehicle.id,
    currency: (original ?? display.settings).currency,
    fuelType: fuelTypeOf(subject, log),
    odometerKm,
    unitPrice,
    ...values,
    fullTank: draft.fullTank,
    missedPrevious: draft.missedPrevious,
  };
  return { record, questions: [...check.questions, ...volumeQuestions(record, subject, log)] };
}
