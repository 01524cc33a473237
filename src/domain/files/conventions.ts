import { type DateOrder, readDate } from '@/utils/readDate';
import { type DecimalSign, readNumber } from '@/utils/readNumber';

import { type Column, FIELDS } from './format';
import { cellOf, type Table } from './table';

const NUMBER_COLUMNS = [
  ...new Set(
    [...FIELDS.values()].flatMap((fields) =>
      fields.filter(({ type }) => type === 'number').map(({ column }) => column),
    ),
  ),
];

/** What the cells that leave no doubt say, across the whole file. */
function survey<T>(
  table: Table,
  columns: readonly Column[],
  proofIn: (cell: string, column: Column) => T | null,
): Set<T> {
  const proofs = new Set<T>();
  for (const row of table.rows) {
    for (const column of columns) {
      const cell = cellOf(table, row, column);
      const proof = cell ? proofIn(cell, column) : null;
      if (proof) proofs.add(proof);
    }
  }
  return proofs;
}

/** The decimal signs that the file provably uses. */
export function decimalSignsOf(table: Table): Set<DecimalSign> {
  return survey(table, NUMBER_COLUMNS, (cell, column) => {
    if (!/[.,]/.test(cell)) return null;
    const reading = readNumber(cell);
    if (reading.kind === 'number') return reading.sign;
    // No volume reaches 1,000, so its sign is a decimal one.
    return reading.kind === 'ambiguous' && column === 'volume' ? reading.sign : null;
  });
}

/** The orders of day and month that the file provably uses. */
export function dateOrdersOf(table: Table): Set<DateOrder> {
  return survey(table, ['date', 'updatedAt'], (cell) => {
    const days = readDate(cell)?.days;
    if (!days || (days.dayFirst && days.monthFirst)) return null;
    return days.dayFirst ? 'dayFirst' : 'monthFirst';
  });
}
