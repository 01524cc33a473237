import type { Day } from '@/utils/calendar';
import { Decimal } from '@/utils/decimal';
import { median } from '@/utils/median';

import type { FillUpEntry } from '../garage/entries';
import { type EconomyFormat, economyUnit, type Measure, UNIT_SIZE } from '../records/units';

/** A distance and the fuel that covered it, both in `MEASURE_SCALE`. */
export interface Consumption {
  distance: number;
  volume: number;
  measure: Measure;
}

/** The driving up to one fill-up, with the fuel that it used. */
export interface Span extends Consumption {
  end: FillUpEntry;
  /** The day of its end. */
  day: Day;
  /** By the odometer, and so on either fuel. */
  driven: number;
  /** The places, among the vehicle's fill-ups, of the first and last that paid for it. */
  firstPaid: number;
  lastPaid: number;
  /** The same as `volume`, unless a battery's level rose or fell. */
  bought: number;
}

/** A sum over a sum, never an average of averages. The spans share one fuel. */
export function totalConsumption(spans: readonly Span[]): Consumption | null {
  if (!spans[0]) return null;
  const total = { distance: 0, volume: 0, measure: spans[0].measure };
  for (const span of spans) {
    total.distance += span.distance;
    total.volume += span.volume;
  }
  return total;
}

/** Distance per unit of fuel, for comparing and never for showing. */
export function yieldOf({ distance, volume }: Consumption): number {
  return distance / volume;
}

export function economyValue(
  { distance, volume, measure }: Consumption,
  format: EconomyFormat,
): Decimal {
  const unit = economyUnit(format, measure);
  // Cross-multiplied, so that the only inexact step is the last division.
  const far = new Decimal(distance).times(UNIT_SIZE[unit.fuel]);
  const much = new Decimal(volume).times(UNIT_SIZE[unit.distance]);
  return unit.per100 ? much.times(100).div(far) : far.div(much);
}

/** Past these shares of the usual economy, a slip is likelier than the driving. */
export const BELIEVABLE = { least: 0.5, most: 1.6 };
const POOR_BELOW = 0.9;
const GOOD_FROM = 0.995;

export type Rating = 'good' | 'usual' | 'poor' | 'doubtful';

/** How a tank stands against the median of the yields before it. */
export function ratingOf(span: Consumption, yields: readonly number[]): Rating {
  const share = yieldOf(span) / median(yields);
  if (share > BELIEVABLE.most) return 'doubtful';
  return share < POOR_BELOW ? 'poor' : share >= GOOD_FROM ? 'good' : 'usual';
}
