// The day and the reading at which something falls due.
import { type Day, isDay } from '@/utils/calendar';

import type { Display } from '../display/display';
import { ODOMETER } from '../records/quantities';
import type { Read } from './form';
import { NumberField } from './numberField';

/** Any day, past or to come. An empty text is none. */
export function readDueDay(picked: Day): Read<Day | undefined> {
  if (picked === '') return { value: undefined };
  return isDay(picked) ? { value: picked } : { error: 'Enter a complete date.' };
}

export function dueOdometerField(display: Display): NumberField {
  return new NumberField('due odometer', ODOMETER, display, display.settings.distanceUnit);
}
