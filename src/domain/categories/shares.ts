import { costIn } from '../costs/spend';
import type { CostEntry } from '../garage/entries';
import type { Categories, Category } from './categories';

export interface CategorySpend {
  category: Category;
  total: number;
}

/** The categories with any spending, largest first. Refunds can take one below 0. */
export function sharesOf(totals: ReadonlyMap<Category, number>): CategorySpend[] {
  return Array.from(totals, ([category, total]) => ({ category, total }))
    .filter(({ total }) => total !== 0)
    .sort((a, b) => b.total - a.total || (a.category.id < b.category.id ? -1 : 1));
}

export function addTo<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

export function spendByCategory(
  entries: readonly CostEntry[],
  currency: string,
  categories: Categories,
): CategorySpend[] {
  const totals = new Map<Category, number>();
  for (const entry of entries) addTo(totals, categories.of(entry), costIn(currency, entry) ?? 0);
  return sharesOf(totals);
}
