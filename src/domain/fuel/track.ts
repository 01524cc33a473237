import { type Entry, type FillUpEntry, scaled } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';
import type { FuelType } from '../records';
import type { Span } from './consumption';

export type NoEconomyReason =
  | 'first'
  | 'partial'
  | 'toppedOff'
  | 'missed'
  | 'damaged'
  | 'outOfOrder'
  | 'nearOutOfOrder'
  | 'noReading'
  | 'noVolume'
  | 'nearNoVolume'
  | 'noCapacity'
  | 'oddLevels'
  | 'secondFuel'
  | 'noDistance';

export type Outcome = Span | NoEconomyReason;

/** The fill-ups that no figure may run through. */
export interface Faults {
  outOfOrder: ReadonlySet<Entry>;
  afterGaps: ReadonlySet<Entry>;
}

/** Why the driving that ends at a fill-up can have no figure, whatever was bought there. */
export function faultAt(
  entry: FillUpEntry,
  { outOfOrder, afterGaps }: Faults,
): NoEconomyReason | null {
  if (entry.record.missedPrevious) return 'missed';
  if (afterGaps.size > 0 && afterGaps.has(entry)) return 'damaged';
  return outOfOrder.size > 0 && outOfOrder.has(entry) ? 'nearOutOfOrder' : null;
}

export function secondFuelKmOf({ record }: FillUpEntry): number {
  return record.secondFuelKm ? scaled(record.secondFuelKm) : 0;
}

const FULL = 100;

/** Follows one fuel from each fill-up that left a known amount in the tank to the next. */
export class Track {
  private start: { km: number; index: number; level: number } | null = null;
  private voided: NoEconomyReason | null = null;
  private volume = 0;
  /** Of all the fill-ups before this span, the distance that they put on the second fuel. */
  private secondKmBefore = 0;
  private stopEnd = -1;
  private readonly capacity: number | null;

  constructor(
    private readonly fuel: FuelType,
    private readonly log: VehicleLog,
    private readonly faults: Faults,
    /** Before this place among the fill-ups, the fuel did all the driving that is not the second's. */
    private readonly leadsUntil: number,
  ) {
    const { fuelType, tankCapacity } = log.vehicle;
    this.capacity = tankCapacity && fuel === fuelType ? scaled(tankCapacity) : null;
  }

  /** `secondKm` is the distance on the second fuel, summed up to and including this fill-up. */
  take(entry: FillUpEntry, index: number, secondKm: number): Outcome {
    const fault = faultAt(entry, this.faults);
    const misplaced = this.faults.outOfOrder.size > 0 && this.faults.outOfOrder.has(entry);
    if (fault === 'missed') this.voided = fault;
    else this.voided ??= fault ?? (entry.volume === null ? 'nearNoVolume' : null);
    this.volume += entry.volume ?? 0;

    if (entry.km === null) return 'noReading';
    const own = misplaced ? 'outOfOrder' : entry.volume === null ? 'noVolume' : null;
    const level = this.levelAfter(entry);
    if (level === null) return own ?? (entry.record.batteryPercent ? 'noCapacity' : 'partial');
    if (index > this.stopEnd) this.stopEnd = this.endOfStop(index);
    if (index < this.stopEnd) return own ?? 'toppedOff';

    const outcome = own ?? this.spanTo(entry, index, level, secondKm - this.secondKmBefore);
    this.start = { km: entry.km, index, level };
    this.voided = misplaced ? 'nearOutOfOrder' : null;
    this.volume = 0;
    this.secondKmBefore = secondKm;
    return outcome;
  }

  /** In percent. Null where that is not known, or cannot be turned into energy. */
  private levelAfter({ record }: FillUpEntry): number | null {
    if (record.batteryPercent === undefined) return record.fullTank ? FULL : null;
    const level = Number(record.batteryPercent);
    return this.capacity || level === FULL ? level : null;
  }

  /** Fill-ups at one reading are one stop, which the last with a known level ends. */
  private endOfStop(from: number): number {
    const { fillUps } = this.log;
    let last = from;
    for (let index = from + 1; index < fillUps.length; index++) {
      const entry = fillUps[index]!;
      if (entry.km !== null && entry.km !== fillUps[from]!.km) break;
      if (entry.km === null || entry.record.fuelType !== this.fuel) continue;
      if (this.levelAfter(entry) !== null) last = index;
    }
    return last;
  }

  private spanTo(end: FillUpEntry, index: number, level: number, onSecond: number): Outcome {
    const { start, voided, volume: bought } = this;
    const leads = index < this.leadsUntil;
    if (!leads && (!start || onSecond === 0)) return 'secondFuel';
    if (!start) return 'first';
    if (voided) return voided;

    const driven = end.km! - start.km;
    const distance = leads ? driven - onSecond : Math.min(onSecond, driven);
    const volume = bought - Math.round(((level - start.level) * (this.capacity ?? 0)) / FULL);
    if (distance <= 0) return 'noDistance';
    if (volume <= 0) return 'oddLevels';
    return {
      distance,
      volume,
      measure: end.measure,
      end,
      day: end.day,
      driven,
      firstPaid: start.index + 1,
      lastPaid: index,
      bought,
    };
  }
}
