import Papa from 'papaparse';

import { inBatches } from '@/utils/grouping';
import { noProgress, type Progress } from '@/utils/progress';
import { guardText } from '@/utils/spreadsheetText';
import { utf8SizeBound } from '@/utils/text';

import { entryRecordsOf, type Garage } from '../garage/garage';
import type { LiveRecord } from '../records';
import {
  type Column,
  COLUMNS,
  CSV_VERSION,
  EXPORTED_SETTINGS,
  FIELDS,
  type FieldValues,
  MAX_BYTES,
  MAX_ROWS,
} from './format';

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BOM = '\ufeff';
const ROWS_PER_BATCH = 250;
const POSITION = Object.fromEntries(COLUMNS.map((column, index) => [column, index])) as Record<
  Column,
  number
>;

function newRow(recordType: string): unknown[] {
  const row = new Array<unknown>(COLUMNS.length).fill(null);
  row[POSITION.recordType] = recordType;
  row[POSITION.formatVersion] = CSV_VERSION;
  return row;
}

function recordRow(record: LiveRecord): unknown[] {
  const row = newRow(record.kind);
  for (const { column, type } of FIELDS[record.kind]) {
    const value = (record as FieldValues)[column];
    row[POSITION[column]] = type === 'text' ? guardText(value as string) : value;
  }
  row[POSITION.updatedAt] = new Date(record.updatedAt).toISOString();
  return row;
}

function settingRows({ settings }: Garage): unknown[][] {
  return EXPORTED_SETTINGS.map((name) => {
    const row = newRow('setting');
    row[POSITION.name] = name;
    row[POSITION.value] = settings[name];
    return row;
  });
}

function lines(rows: unknown[][]): string {
  // Spreadsheets in some languages split on semicolons or tabs, which would expose what follows one.
  const quotes = (cell: unknown): boolean =>
    typeof cell === 'string' && (cell.includes(';') || cell.includes('\t'));
  return `${Papa.unparse(rows, { quotes })}\r\n`;
}

export interface FileLimits {
  rows: number;
  bytes: number;
}

/**
 * The whole garage as CSV. That is one file, unless the garage has outgrown what an import takes;
 * then it is several, each with all the vehicles, so that every export can be imported.
 */
export async function writeCsv(
  garage: Garage,
  progress: Progress = noProgress,
  limits: FileLimits = { rows: MAX_ROWS, bytes: MAX_BYTES },
): Promise<string[]> {
  const head =
    BOM +
    lines([
      [...COLUMNS],
      ...settingRows(garage),
      ...garage.logs.map((log) => recordRow(log.vehicle)),
    ]);
  const newFile = (): FileLimits & { parts: string[] } => ({
    parts: [head],
    rows: garage.logs.length,
    bytes: utf8SizeBound(head),
  });

  let file = newFile();
  const files = [file];
  const batches = inBatches(entryRecordsOf(garage.logs), ROWS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    const text = lines(batch.map(recordRow));
    const bytes = utf8SizeBound(text);
    if (file.rows + batch.length > limits.rows || file.bytes + bytes > limits.bytes) {
      file = newFile();
      files.push(file);
    }
    file.parts.push(text);
    file.rows += batch.length;
    file.bytes += bytes;
    await progress((index + 1) / batches.length);
  }
  return files.map(({ parts }) => parts.join(''));
}
