import { insertSorted } from '@/utils/sorted';

import { compareFillUps, fillUpEntry, type FillUpEntry } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';
import { NO_ENTRIES } from '../garage/lists';
import type { FillUp } from '../records';
import { economyOf, placeOf, yieldsBefore } from './economy';
import type { Outcome } from './track';

/** Enough known levels for the ten spans that a tank is judged against, if a few are void. */
const LEVELS_BEFORE = 20;
/** Enough for a top-off that follows. */
const FILL_UPS_AFTER = 3;

/** The part of a history that bears on one fill-up, so that a preview costs the same at any length. */
function around(entry: FillUpEntry, log: VehicleLog): readonly FillUpEntry[] {
  const { fillUps, vehicle } = log;
  if (entry.record.fuelType !== vehicle.fuelType) return fillUps;
  const place = placeOf(entry, log);
  let from = place;
  for (let levels = 0; from > 0 && levels < LEVELS_BEFORE;) {
    const { record } = fillUps[--from]!;
    if (record.fuelType === vehicle.fuelType && (record.fullTank || record.batteryPercent))
      levels++;
  }
  return fillUps.slice(from, place + FILL_UPS_AFTER);
}

export interface Preview {
  outcome: Outcome;
  /** Of the spans that it would be judged against. */
  yields: number[];
}

/** What a fill-up would show if it were saved. */
export function previewOf(record: FillUp, log: VehicleLog): Preview {
  const entry = fillUpEntry(record);
  const others = around(entry, log).filter((other) => other.record.id !== record.id);
  const fillUps = insertSorted(others, [entry], compareFillUps);
  const economy = economyOf({ ...log, ...NO_ENTRIES, fillUps });
  const outcome = economy.outcomes[fillUps.indexOf(entry)]!;
  return { outcome, yields: typeof outcome === 'string' ? [] : yieldsBefore(outcome, economy) };
}
