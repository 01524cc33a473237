import { Decimal, round } from '@/utils/decimal';
import { formatForInput } from '@/utils/formatNumber';
import { readNumber } from '@/utils/readNumber';

import type { Display } from '../display/display';
import { type Quantity, rangeFault, roundAsTyped, storedSpelling } from '../records/quantities';
import { type Unit, UNIT_SIZE } from '../records/units';
import type { Read } from './form';

/** Carries one number between a form's text, in the driver's unit, and its stored value. */
export class NumberField {
  private readonly unitSize: string;

  constructor(
    /** As it reads in "Enter the …". */
    private readonly name: string,
    private readonly quantity: Quantity,
    private readonly display: Display,
    readonly unit?: Unit,
  ) {
    this.unitSize = unit ? UNIT_SIZE[unit] : '1';
  }

  /** The text that a stored value opens as. */
  textOf(stored: string | undefined): string {
    return stored ? this.spell(this.inTypedUnit(stored)) : '';
  }

  /** The text of a number that is in the driver's unit. */
  spell(value: Decimal): string {
    return formatForInput(roundAsTyped(value, this.quantity), this.display.style.decimalSign);
  }

  /** The typed number, still in the driver's unit. */
  typed(text: string): Read<Decimal> {
    if (text.trim() === '') return { error: `Enter the ${this.name}.` };
    const reading = readNumber(text);
    if (reading.kind === 'invalid') {
      const negative = /^\s*[-−]\s*\d/.test(text);
      return { error: negative ? this.tooSmall() : `Enter the ${this.name} as a plain number.` };
    }
    if (reading.kind === 'number') return this.rounded(reading.value);

    const { decimalSign } = this.display.style;
    const { loneSign } = this.quantity;
    if (reading.sign === decimalSign || loneSign === 'decimal')
      return this.rounded(reading.asDecimal);
    if (loneSign === 'grouping') return this.rounded(reading.asGrouped);
    const asDecimal = formatForInput(reading.asDecimal, decimalSign);
    return { error: `Is this ${asDecimal} or ${reading.asGrouped}? Type the one you mean.` };
  }

  /** The value to store. Text that still shows `original` gives it back untouched. */
  read(text: string, original?: string): Read<string> {
    if (original && text === this.textOf(original)) return { value: original };
    const typed = this.typed(text);
    if (typed.error !== undefined) return typed;

    const { quantity, unitSize } = this;
    const converted = quantity.perUnit ? typed.value.div(unitSize) : typed.value.times(unitSize);
    const value = storedSpelling(round(converted, quantity.storedPlaces), quantity);
    const fault = rangeFault(value, quantity);
    if (!fault) return { value };
    return { error: fault === 'zero' ? this.tooSmall() : this.tooLarge() };
  }

  readOptional(text: string, original?: string): Read<string | undefined> {
    return text.trim() === '' ? { value: undefined } : this.read(text, original);
  }

  private rounded(plain: string): Read<Decimal> {
    return { value: new Decimal(plain).toDecimalPlaces(this.quantity.typedPlaces) };
  }

  private inTypedUnit(stored: string | number): Decimal {
    const value = new Decimal(stored);
    return this.quantity.perUnit ? value.times(this.unitSize) : value.div(this.unitSize);
  }

  private tooSmall(): string {
    return `The ${this.name} ${this.quantity.allowsZero ? 'cannot be below' : 'must be above'} 0.`;
  }

  private tooLarge(): string {
    const limit = this.display.number(round(this.inTypedUnit(this.quantity.below), 2));
    const unit = this.unit && !this.quantity.perUnit ? ` ${this.unit}` : '';
    return `The ${this.name} must be below ${limit}${unit}.`;
  }
}
