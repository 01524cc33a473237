import { currencySymbol } from '@/utils/currencySymbol';
import { Decimal, fromScaled, padPlaces, round } from '@/utils/decimal';
import { formatNumber, type NumberStyle } from '@/utils/formatNumber';

import { type Rate, spendOf } from '../costs/costs';
import { type Consumption, economyValue, type NoEconomyReason } from '../fuel/economy';
import type { Entry } from '../garage/entries';
import { MEASURE_SCALE, MONEY_SCALE } from '../records/quantities';
import type { FillUp } from '../records';
import type { Settings } from '../records/settings';
import {
  economyUnit,
  fuelUnit,
  type Measure,
  measureOf,
  type Unit,
  UNIT_SIZE,
} from '../records/units';

/** A number as it is shown. `value + unit` reads correctly: the unit holds any space between. */
export interface Figure {
  value: string;
  unit: string;
  /** The rounded number behind `value`, so that comparisons agree with what is on screen. */
  shown: string;
  /** Writes another number, such as a difference, in this figure's format. */
  spell: (shown: string) => string;
}

const UNKNOWN = '—';

export function figureText(figure: Figure | null): string {
  return figure ? figure.value + figure.unit : UNKNOWN;
}

export const NO_ECONOMY_LABELS: Record<NoEconomyReason, string> = {
  first: 'First full tank',
  partial: 'Partial fill',
  toppedOff: 'Topped off',
  missed: 'Missed fill-up',
  damaged: 'After a damaged record',
  outOfOrder: 'Odometer out of order',
  nearOutOfOrder: 'After a reading out of order',
  mixedFuel: 'Fuel changed',
};

/** Turns stored quantities into figures in the driver's units, currency and number style. */
export class Display {
  constructor(
    readonly settings: Settings,
    readonly style: NumberStyle,
  ) {}

  number(value: number | string): string {
    return formatNumber(String(value), this.style);
  }

  /** `1 entry`, `1,200 entries` */
  count(count: number, one: string, many = `${one}s`): string {
    return `${this.number(count)} ${count === 1 ? one : many}`;
  }

  /** What a total says of the entries that it could not add, if there are any. */
  leftOut(count: number): string | null {
    if (count === 0) return null;
    return `Leaves out ${this.count(count, 'entry', 'entries')} not in ${this.settings.currency}`;
  }

  /** What some entries cost together. */
  spending(entries: readonly Entry[]): { total: string; footnote: string | null } {
    const { total, leftOut } = spendOf(this.settings.currency, entries);
    return { total: figureText(this.money(total)), footnote: this.leftOut(leftOut) };
  }

  fuelUnit(measure: Measure): Unit {
    return fuelUnit(measure, this.settings.volumeUnit);
  }

  distance(km: number): Figure {
    return this.measured(km, this.settings.distanceUnit, 1);
  }

  volume(amount: number, measure: Measure): Figure {
    return this.measured(amount, this.fuelUnit(measure), 2);
  }

  economy(consumption: Consumption): Figure {
    const format = this.settings.economyFormat;
    const { label } = economyUnit(format, consumption.measure);
    return this.figure(economyValue(consumption, format).toFixed(1), ` ${label}`);
  }

  money(cost: number | null, currency = this.settings.currency): Figure | null {
    return cost === null
      ? null
      : this.moneyFigure(fromScaled(cost, MONEY_SCALE).toFixed(2), currency, '');
  }

  costPerDistance(rate: Rate | null): Figure | null {
    return rate && this.rate(rate, this.settings.distanceUnit);
  }

  costPerVolume(rate: Rate | null, measure: Measure): Figure | null {
    return rate && this.rate(rate, this.fuelUnit(measure));
  }

  /** One fill-up's price, with the third place that many pumps show. */
  pumpPrice({ unitPrice, fuelType, currency }: FillUp): Figure {
    const unit = this.fuelUnit(measureOf(fuelType));
    const price = round(new Decimal(unitPrice).times(UNIT_SIZE[unit]), 3);
    return this.moneyFigure(padPlaces(price, 2), currency, `/${unit}`);
  }

  private rate({ cost, per }: Rate, unit: Unit): Figure {
    const value = fromScaled(cost, MONEY_SCALE)
      .times(UNIT_SIZE[unit])
      .div(fromScaled(per, MEASURE_SCALE));
    return this.moneyFigure(value.toFixed(2), this.settings.currency, `/${unit}`);
  }

  /** A value typed in this unit shows as it was typed; a converted one is rounded. */
  private measured(amount: number, unit: Unit, convertedPlaces: number): Figure {
    const value = fromScaled(amount, MEASURE_SCALE).div(UNIT_SIZE[unit]);
    return this.figure(round(value, value.decimalPlaces() <= 3 ? 3 : convertedPlaces), ` ${unit}`);
  }

  private moneyFigure(shown: string, currency: string, unit: string): Figure {
    const symbol = currencySymbol(currency);
    const prefix = /[A-Za-z]$/.test(symbol) ? `${symbol}\u00a0` : symbol;
    return this.figure(shown, unit, prefix, { ...this.style, lakhs: currency === 'INR' });
  }

  private figure(shown: string, unit: string, prefix = '', style = this.style): Figure {
    const spell = (plain: string): string => prefix + formatNumber(plain, style);
    return { value: spell(shown), unit, shown, spell };
  }
}
