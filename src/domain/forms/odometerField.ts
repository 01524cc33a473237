import { formatDay } from '@/utils/calendar';

import { type Display, figureText } from '../display/display';
import { type Reading, scaled } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';
import { classifyReadings, type Moment, type Neighbours, neighboursOf } from '../distance/odometer';
import { ODOMETER } from '../records/quantities';
import type { Expense, FillUp } from '../records';
import type { FormSubject, Question, Read } from './form';
import { NumberField } from './numberField';

const LARGE_JUMP = scaled('5000');

export function odometerField(display: Display): NumberField {
  return new NumberField('odometer reading', ODOMETER, display, display.settings.distanceUnit);
}

export interface CheckedReading<Km> {
  reading: Read<Km>;
  questions: Question[];
}

function questionsAbout(
  km: number,
  { previous, next }: Neighbours,
  log: VehicleLog,
  far: (km: number) => string,
): Question[] {
  const start = scaled(log.vehicle.startOdometerKm);
  const questions: Question[] = [];
  const askIfLarge = (gap: number, where: string): void => {
    if (gap > LARGE_JUMP)
      questions.push({
        title: 'A big jump on the odometer',
        detail: `${far(km)} is ${far(gap)} ${where}.`,
      });
  };
  if (previous) askIfLarge(km - previous.km, 'past the previous reading');
  // A starting odometer of 0 was probably left blank, so nothing jumps from it.
  else if (start > 0) askIfLarge(km - start, 'past the starting odometer');
  else if (next) askIfLarge(next.km - km, 'short of the next reading');

  if (km < start) {
    questions.push({
      title: 'Below the starting odometer',
      detail: `${far(km)} is below the starting odometer of ${far(start)}.`,
    });
  }
  return questions;
}

/**
 * Checks a reading against the vehicle's others, once it and its date have been read. An edit that
 * leaves both alone passes.
 */
export function checkOdometer<Km extends string | undefined>(
  reading: Read<Km>,
  when: (Moment & { date: string }) | null,
  { id, original, display }: FormSubject<FillUp | Expense>,
  log: VehicleLog,
): CheckedReading<Km> {
  const changed = reading.value !== original?.odometerKm;
  if (!reading.value || !when || (!changed && when.date === original?.date))
    return { reading, questions: [] };

  const km = scaled(reading.value);
  const far = (distance: number): string => figureText(display.distance(distance));
  const refuse = (message: string, other: Reading): CheckedReading<Km> => ({
    reading: { error: `${message}\n${formatDay(other.day)}: ${far(other.km)}` },
    questions: [],
  });
  const neighbours = neighboursOf(id, when, classifyReadings(log).trusted);
  const { previous, next } = neighbours;

  // A reading made in other units is shown rounded. Typing what is shown means that same reading.
  const same = changed && [previous, next].find((other) => other && far(other.km) === far(km));
  if (same) return { reading: { value: same.record.odometerKm as Km }, questions: [] };
  if (previous && km < previous.km)
    return refuse('Odometer is lower than your previous entry.', previous);
  if (next && km > next.km) return refuse('Odometer is higher than your next entry.', next);
  return { reading, questions: changed ? questionsAbout(km, neighbours, log, far) : [] };
}
