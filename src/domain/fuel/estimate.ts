import type { VehicleLog } from '../garage/garage';
import type { Span } from './consumption';
import { faultAt, type Faults, type Outcome, secondFuelKmOf } from './track';

/** Economy for a driver who does not fill the tank: what is bought is taken to be used by the next stop. */
export interface Estimate {
  /** From each fill-up to the next, where nothing between them is missed or unknown. */
  legs: readonly Span[];
  /** Those among the last ten fill-ups. */
  recentLegs: readonly Span[];
}

const LEAST_PARTIALS = 3;
/** Over fewer, what happens to be left in the tank weighs too much. */
const STEADY_FILL_UPS = 10;

export function fillUpsIn(legs: readonly Span[]): number {
  const starts = legs.filter((leg, at) => leg.firstPaid !== (legs[at - 1]?.lastPaid ?? -2) + 1);
  return legs.length + starts.length;
}

export function isRough(legs: readonly Span[]): boolean {
  return fillUpsIn(legs) < STEADY_FILL_UPS;
}

/** The places of the main fuel's newest fill-ups that are all partial, oldest first. */
function partialsAtEnd({ fillUps, vehicle }: VehicleLog, outcomes: readonly Outcome[]): number[] {
  const places: number[] = [];
  for (let index = fillUps.length - 1; index >= 0; index--) {
    const { record } = fillUps[index]!;
    if (record.fuelType !== vehicle.fuelType) continue;
    if (record.fullTank || typeof outcomes[index] !== 'string') break;
    places.push(index);
  }
  return places.reverse();
}

export function estimateFrom(
  log: VehicleLog,
  outcomes: readonly Outcome[],
  faults: Faults,
): Estimate | null {
  const places = partialsAtEnd(log, outcomes);
  if (places.length < LEAST_PARTIALS) return null;

  const legs: Span[] = [];
  let open: { km: number; index: number; volume: number; onSecond: number } | null = null;
  for (let index = places[0]!; index < log.fillUps.length; index++) {
    const entry = log.fillUps[index]!;
    if (open) open.onSecond += secondFuelKmOf(entry);
    if (entry.record.fuelType !== log.vehicle.fuelType) continue;
    if (faultAt(entry, faults)) open = null;

    // Fuel bought with no reading, or with no driving since the last, joins the open leg.
    const driven: number = open && entry.km !== null ? entry.km - open.km : 0;
    if (open && driven > open.onSecond) {
      const { volume, onSecond, index: firstPaid } = open;
      const { measure, day } = entry;
      const paid = { firstPaid, lastPaid: index - 1, bought: volume };
      legs.push({ distance: driven - onSecond, volume, measure, end: entry, day, driven, ...paid });
    }
    if (entry.km !== null && (!open || driven > 0) && !faults.outOfOrder.has(entry))
      open = { km: entry.km, index, volume: 0, onSecond: 0 };
    if (entry.volume === null) open = null;
    else if (open) open.volume += entry.volume;
  }
  if (legs.length < LEAST_PARTIALS - 1) return null;

  const recentFrom = places.at(-STEADY_FILL_UPS) ?? 0;
  const recentLegs = legs.filter(({ firstPaid }) => firstPaid >= recentFrom);
  return { legs, recentLegs: recentLegs.length < LEAST_PARTIALS - 1 ? legs : recentLegs };
}
