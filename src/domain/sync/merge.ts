import { movesWith } from '../records';
import type { Payload, PendingChange, Row, Stamps } from './protocol';

type Version = Row | Payload;

const REST = '*';
const NOT_FIELDS = new Set(['kind', 'id', 'updatedAt', 'deleted', 'stamps', REST]);

// A newer app may call a field `constructor`, so nothing is read through a prototype.
const names = (object: object, field: string): boolean =>
  Object.prototype.hasOwnProperty.call(object, field);
const valueOf = (version: Version, field: string): unknown =>
  names(version, field) ? ((version as Payload)[field] ?? null) : null;
const fieldsOf = (...objects: (object | undefined)[]): string[] =>
  objects.flatMap((object) => Object.keys(object ?? {})).filter((name) => !NOT_FIELDS.has(name));

const restStamp = ({ stamps, updatedAt }: Version): number => stamps?.[REST] ?? updatedAt;

function stampOf(version: Version, group: readonly string[]): number {
  const { stamps = {} } = version;
  return Math.max(
    ...group.map((name) => (names(stamps, name) ? stamps[name]! : restStamp(version))),
  );
}

/** Orders values, to break a tie the same way everywhere. Any value is above none. */
function spelling(version: Version, group: readonly string[]): string {
  const values = group.map((field) => valueOf(version, field));
  return values.map((value) => (value === null ? '' : JSON.stringify(value))).join('\n');
}

/** The sets of fields that move as one, each once. */
function groupsOf(kind: string, fields: readonly string[]): (readonly string[])[] {
  const seen = new Set<string>();
  return fields.flatMap((field) => {
    if (seen.has(field)) return [];
    const group = movesWith(kind, field);
    for (const member of group) seen.add(member);
    return [group];
  });
}

function mergeFields(row: Row, payload: Payload, whole: boolean): Row {
  const { kind, id } = row;
  const updatedAt = Math.max(row.updatedAt, payload.updatedAt);
  const rest = Math.max(restStamp(row), whole ? restStamp(payload) : -Infinity);
  const merged: Row & Payload = { kind, id, updatedAt, deleted: false };
  const stamps: Record<string, number> = { [REST]: rest };
  let differs = updatedAt > row.updatedAt || rest > restStamp(row);

  for (const group of groupsOf(kind, fieldsOf(row, row.stamps, payload, payload.stamps))) {
    const ours = stampOf(row, group);
    const written = whole || group.some((field) => names(payload, field));
    const theirs = written ? stampOf(payload, group) : -Infinity;
    const wins = theirs === ours ? spelling(payload, group) > spelling(row, group) : theirs > ours;
    differs ||= wins;
    for (const field of group) {
      const value = valueOf(wins ? payload : row, field);
      if (value !== null) merged[field] = value;
      if (Math.max(ours, theirs) !== rest) stamps[field] = Math.max(ours, theirs);
    }
  }
  if (rest !== updatedAt || fieldsOf(stamps).length > 0) merged.stamps = stamps;
  return differs ? merged : row;
}

/** What a change makes of a record that is not there. */
function created({ table: kind, recordId: id, payload, whole }: PendingChange): Row {
  if (!(whole ?? names(payload, 'id'))) {
    const blank = { kind, id, updatedAt: Math.min(0, payload.updatedAt), deleted: false };
    return mergeFields(blank, payload, false);
  }
  const row: Row & Payload = { kind, id, updatedAt: payload.updatedAt, deleted: false };
  for (const field of Object.keys(payload)) {
    if (!NOT_FIELDS.has(field) && payload[field] !== null) row[field] = payload[field];
  }
  if (payload.stamps) row.stamps = payload.stamps;
  return row;
}

/** Whether a payload writes some of a set of fields and is silent on another that has a value. */
function splitsGroup(row: Row, payload: Payload): boolean {
  return groupsOf(row.kind, fieldsOf(payload))
    .flat()
    .some((field) => !names(payload, field) && valueOf(row, field) !== null);
}

/**
 * The record after a change: for each field, the later write. A delete wins over every edit that
 * is not later. Gives `row` itself if nothing wins, and null if the record must be sent whole.
 */
export function mergeChange(row: Row | undefined, change: PendingChange): Row | null {
  const { table: kind, recordId: id, payload, whole } = change;
  const { updatedAt } = payload;
  if (row?.deleted && row.updatedAt >= updatedAt) return row;
  if (change.op === 'delete') {
    return row && row.updatedAt > updatedAt ? row : { kind, id, updatedAt, deleted: true };
  }
  if (!row || row.deleted) return whole === false ? null : created(change);
  if (!whole && splitsGroup(row, payload)) return null;
  return mergeFields(row, payload, whole === true);
}

/** Sends a record as it stands. Its stamps go with it, so it undoes no later edit. */
export function wholeChange(id: string, row: Row): PendingChange {
  const change = { id, table: row.kind, recordId: row.id };
  return row.deleted
    ? { ...change, op: 'delete', payload: { updatedAt: row.updatedAt } }
    : { ...change, op: 'upsert', payload: row as Row & Payload, whole: true };
}

/**
 * The change that a save makes, with only the fields that differ. The device keeps
 * `mergeChange(before, change)`, which is `after` with its stamps.
 */
export function changeBetween(id: string, before: Row | undefined, after: Row): PendingChange {
  if (!before || before.deleted || after.deleted) return wholeChange(id, after);
  const payload: Payload = { updatedAt: after.updatedAt };
  for (const group of groupsOf(after.kind, fieldsOf(before, after))) {
    if (spelling(before, group) === spelling(after, group)) continue;
    for (const field of group) payload[field] = valueOf(after, field);
  }
  return { id, table: after.kind, recordId: after.id, op: 'upsert', payload, whole: false };
}

/** A deleted record brought back. Its fields keep their age, so that Undo undoes only the delete. */
export function revived<T extends Row>(row: T, updatedAt: number): T {
  return { ...row, updatedAt, stamps: { ...row.stamps, [REST]: restStamp(row) } };
}

export function clampedStamps(stamps: Stamps, latest: number): Stamps {
  return Object.fromEntries(
    Object.entries(stamps).map(([field, stamp]) => [field, Math.min(stamp, latest)]),
  );
}

/** The change with no stamp later than `latest`; the same object if it had none. */
export function clamped(change: PendingChange, latest: number): PendingChange {
  const { updatedAt, stamps } = change.payload;
  if (updatedAt <= latest) return change;
  const payload = { ...change.payload, updatedAt: latest };
  if (stamps) payload.stamps = clampedStamps(stamps, latest);
  return { ...change, payload };
}
