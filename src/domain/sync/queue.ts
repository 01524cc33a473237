import { groupBy } from '@/utils/grouping';

import { type ChangeContext, tombstoneOf } from '../garage/changes';
import type { Change, Garage } from '../garage/garage';
import { isShared, type Pending, type StoredRecord } from '../records';
import { accountOf } from './account';
import { changeBetween, clampedStamps, mergeChange } from './merge';
import { outlineOf } from './rows';

/** A request lives for minutes at most, so only the last few can still arrive. */
const REPLACED_KEPT = 20;

export function queueByRecord(garage: Garage): Map<string, Pending[]> {
  return groupBy(garage.records.pending, ({ recordId }) => recordId);
}

/** A new place in the queue, and the tombstones of the record's `earlier` ones that it covers. */
export function enqueued(
  { id, recordId, fields }: Pick<Pending, 'id' | 'recordId' | 'fields'>,
  earlier: readonly Pending[] = [],
  context: ChangeContext,
): StoredRecord[] {
  const sent = earlier.some(({ rejection }) => rejection) ? undefined : fields;
  const covered = earlier.filter(
    (place) => !sent || place.fields?.every((name) => sent.includes(name)),
  );
  const replaces = covered.flatMap((place) => [...(place.replaces ?? []), place.id]);
  const place: Pending = {
    kind: 'pending',
    id,
    updatedAt: context.now,
    deleted: false,
    recordId,
    fields: sent,
    replaces: replaces.length > 0 ? replaces.slice(-REPLACED_KEPT) : undefined,
  };
  return [...covered.map((each) => tombstoneOf(each, context)), place];
}

/** The record with the stamps that this write gives it, and the fields to send if not all. */
function dated(
  record: StoredRecord,
  before: StoredRecord | undefined,
): { record: StoredRecord; fields?: string[] } {
  if (!before || before.deleted || record.deleted) {
    const { stamps, updatedAt } = record;
    return { record: stamps ? { ...record, stamps: clampedStamps(stamps, updatedAt) } : record };
  }
  const old = outlineOf(before);
  const updatedAt = Math.max(record.updatedAt, before.updatedAt + 1);
  const change = changeBetween('', old, { ...outlineOf(record), updatedAt });
  return {
    record: { ...record, updatedAt, stamps: mergeChange(old, change)!.stamps },
    fields: Object.keys(change.payload).filter((name) => name !== 'updatedAt'),
  };
}

/** A change with its places in the queue, so that one write stores both. */
export function withQueue(change: Change, context: ChangeContext, newId: () => string): Change {
  const account = accountOf(context.garage);
  if (!account || change.pulled || !change.records.some(({ kind }) => isShared(kind)))
    return change;

  const queue = queueByRecord(context.garage);
  const prefix = newId();
  const records: StoredRecord[] = [];
  const places: StoredRecord[] = [];
  for (const written of new Map(change.records.map((each) => [each.id, each])).values()) {
    if (!isShared(written.kind)) {
      records.push(written);
      continue;
    }
    const { record, fields } = dated(written, context.find(written.id));
    const place = { id: `${prefix}.${records.push(record)}`, recordId: record.id, fields };
    if (account.ended !== 'accountDeleted')
      places.push(...enqueued(place, queue.get(record.id), context));
  }
  return { ...change, records: records.concat(places) };
}

/** Puts the rejected changes back in the queue. */
export function retryRejected(context: ChangeContext, newId: () => string): Change {
  const rejected = [...queueByRecord(context.garage)].filter(([, places]) =>
    places.some(({ rejection }) => rejection),
  );
  return {
    records: rejected.flatMap(([recordId, places]) =>
      enqueued({ id: newId(), recordId }, places, context),
    ),
  };
}
