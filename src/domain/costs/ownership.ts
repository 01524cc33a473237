import { toScaled } from '@/utils/decimal';

import type { VehicleLog } from '../garage/garage';
import { MONEY_SCALE } from '../records/quantities';
import { addSpends, type Spend, spendOf } from './spend';

export interface Ownership {
  all: Spend;
  fuel: Spend;
  expenses: Spend;
  /** Null where the vehicle has no such price. The sale's is below 0. */
  purchase: Spend | null;
  sale: Spend | null;
}

export function costOfOwnership(log: VehicleLog, currency: string): Ownership {
  const { vehicle } = log;
  const line = (price: string | undefined, sign: number): Spend | null => {
    if (!price) return null;
    return (vehicle.currency ?? currency) === currency
      ? { total: sign * toScaled(price, MONEY_SCALE), counted: 1, foreign: 0, unknown: 0 }
      : { total: null, counted: 0, foreign: 1, unknown: 0 };
  };
  const lines = {
    fuel: spendOf(currency, log.fillUps),
    expenses: spendOf(currency, log.expenses),
    purchase: line(vehicle.purchasePrice, 1),
    sale: line(vehicle.salePrice, -1),
  };
  return { ...lines, all: addSpends(...Object.values(lines).filter((each) => each !== null)) };
}
