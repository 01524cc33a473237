import { day, id, number, optional, text } from './fields';
import { defineKind } from './kind';
import { ODOMETER } from './quantities';

/** What is left of stored records that failed their check, and what can still be made out of them. */
export const damaged = defineKind({
  label: 'damaged record',
  scope: 'device',
  fields: {
    /** Such as "Fill-up of 9 Mar 2026". */
    name: text(Infinity),
    storedText: optional(text(Infinity)),
    recordId: optional(id),
    vehicleId: optional(id),
    /** Where fill-ups may be among the lost: the days that they fell on, and a reading. */
    fromDay: optional(day),
    toDay: optional(day),
    odometerKm: optional(number(ODOMETER)),
  },
  together: [],
});
