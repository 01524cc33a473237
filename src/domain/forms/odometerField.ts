import { formatDay } from '@/utils/calendar';

import { type Display, figureText } from '../display';
import { type Reading, scaled } from '../entries';
import type { VehicleLog } from '../garage';
import { classifyReadings, type Moment, neighboursOf } from '../odometer';
import { ODOMETER } from '../quantities';
import type { Expense, FillUp } from '../records';
import type { FormSubject, Question } from './form';
import { NumberField } from './numberField';

const LARGE_JUMP = scaled('5000');

export function odometerField(display: Display): NumberField {
  return new NumberField('odometer reading', ODOMETER, display, display.settings.distanceUnit);
}

export interface OdometerCheck {
  error?: string;
  questions: Question[];
}

/** Checks a reading against the vehicle's others. An edit that leaves it and its date alone passes. */
export function checkOdometer(
  { odometerKm, date }: { odometerKm: string | null; date: string },
  moment: Moment,
  { id, original, display }: FormSubject<FillUp | Expense>,
  log: VehicleLog,
): OdometerCheck {
  const readingChanged = odometerKm !== original?.odometerKm;
  if (odometerKm === null || (!readingChanged && date === original?.date)) return { questions: [] };

  const km = scaled(odometerKm);
  const far = (distance: number): string => figureText(display.distance(distance));
  const refuse = (message: string, other: Reading): OdometerCheck => ({
    error: `${message}\n${formatDay(other.day)}: ${far(other.km)}`,
    questions: [],
  });
  const { previous, next } = neighboursOf(id, moment, classifyReadings(log).trusted);
  if (previous && km < previous.km)
    return refuse('Odometer is lower than your previous entry.', previous);
  if (next && km > next.km) return refuse('Odometer is higher than your next entry.', next);

  const questions: Question[] = [];
  const start = scaled(log.vehicle.startOdometerKm);
  // A starting odometer of 0 was probably left blank, so nothing jumps from it.
  const from = previous?.km ?? (start > 0 ? start : km);
  if (readingChanged && km - from > LARGE_JUMP) {
    questions.push({
      title: 'A big jump on the odometer',
      detail: `${far(km)} is ${far(km - from)} past the ${previous ? 'previous reading' : 'starting odometer'}.`,
    });
  }
  if (readingChanged && km < start) {
    questions.push({
      title: 'Below the starting odometer',
      detail: `${far(km)} is below the starting odometer of ${far(start)}.`,
    });
  }
  return { questions };
}
