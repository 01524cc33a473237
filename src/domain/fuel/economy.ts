import { Decimal } from '@/utils/decimal';

import { classifyReadings } from '../distance/odometer';
import { fillUpsAfter } from '../garage/damage';
import type { FillUpEntry } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';
import { type EconomyFormat, economyUnit, type Measure, UNIT_SIZE } from '../records/units';

/** A distance and the fuel that covered it, both in `MEASURE_SCALE`. */
export interface Consumption {
  distance: number;
  volume: number;
  measure: Measure;
}

/** The run from one full tank to the next. */
export interface Span extends Consumption {
  end: FillUpEntry;
  cost: number;
  /** Null where the span was paid for in more than one. */
  currency: string | null;
}

export type NoEconomyReason =
  | 'first'
  | 'partial'
  | 'toppedOff'
  | 'missed'
  | 'damaged'
  | 'outOfOrder'
  | 'nearOutOfOrder'
  | 'mixedFuel';

export interface Economy {
  /** For each fill-up, in order: the span that it ends, or why it has no figure. */
  outcomes: readonly (Span | NoEconomyReason)[];
  spans: readonly Span[];
}

/** Full fill-ups at one reading are one stop, which its last full fill-up ends. */
function lastFullAtSameReading(fillUps: readonly FillUpEntry[], from: number): number {
  let last = from;
  for (let index = from + 1; fillUps[index]?.km === fillUps[from]!.km; index++) {
    if (fillUps[index]!.record.fullTank) last = index;
  }
  return last;
}

export function workOutEconomy(log: VehicleLog): Economy {
  const { fillUps } = log;
  const { outOfOrder } = classifyReadings(log);
  const afterGaps = new Set(fillUpsAfter(log.gaps, log));
  const spans: Span[] = [];
  let start: FillUpEntry | null = null;
  let voided: NoEconomyReason | null = null;
  let volume = 0;
  let cost = 0;
  let currency: string | null = null;
  let stopEnd = -1;

  const outcomes = fillUps.map((entry, index): Span | NoEconomyReason => {
    const { record, measure } = entry;
    const misplaced = outOfOrder.size > 0 && outOfOrder.has(entry);
    if (record.missedPrevious) voided = 'missed';
    else if (afterGaps.size > 0 && afterGaps.has(entry)) voided ??= 'damaged';
    else if (misplaced) voided ??= 'nearOutOfOrder';
    else if (start && measure !== start.measure) voided ??= 'mixedFuel';
    currency = volume === 0 || currency === record.currency ? record.currency : null;
    volume += entry.volume;
    cost += entry.cost;

    if (!record.fullTank) return misplaced ? 'outOfOrder' : 'partial';
    if (index > stopEnd) stopEnd = lastFullAtSameReading(fillUps, index);
    if (index < stopEnd) return misplaced ? 'outOfOrder' : 'toppedOff';

    let outcome: Span | NoEconomyReason;
    if (misplaced) outcome = 'outOfOrder';
    else if (!start) outcome = 'first';
    else if (voided) outcome = voided;
    else {
      outcome = { distance: entry.km - start.km, volume, measure, end: entry, cost, currency };
      spans.push(outcome);
    }
    start = entry;
    voided = misplaced ? 'nearOutOfOrder' : null;
    volume = 0;
    cost = 0;
    return outcome;
  });

  return { outcomes, spans };
}

/** The spans that compare with the newest one: those in the same measure. */
export function comparableSpans(spans: readonly Span[]): Span[] {
  const measure = spans[spans.length - 1]?.measure;
  return spans.filter((span) => span.measure === measure);
}

/** A sum over a sum, never an average of averages. The spans share one measure. */
export function totalConsumption(spans: readonly Span[]): Consumption | null {
  if (!spans[0]) return null;
  const total = { distance: 0, volume: 0, measure: spans[0].measure };
  for (const span of spans) {
    total.distance += span.distance;
    total.volume += span.volume;
  }
  return total;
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
