import { faultIn } from '@/domain/records';
import { mergeChange } from '@/domain/sync/merge';
import type { PendingChange, Rejection, Row } from '@/domain/sync/protocol';

export type Objection = Omit<Rejection, 'id'>;

/** Counting those that were cleared, which keep a stamp. */
const MAX_FIELDS = 200;

const SEND_WHOLE: Objection = {
  code: 'incomplete',
  reason: 'The server needs the whole record to apply this change.',
};

function objectionTo(row: Row): Objection | null {
  const reason = faultIn(row);
  if (reason) return { code: 'invalid', reason };
  const fields = Math.max(Object.keys(row).length, Object.keys(row.stamps ?? {}).length);
  if (fields <= MAX_FIELDS) return null;
  return { code: 'tooLarge', reason: `A record may have at most ${MAX_FIELDS} fields.` };
}

/** The record after a change, checked with the app's own rules, or the objection to the change. */
export function judge(
  before: Row | undefined,
  change: PendingChange,
): { row: Row; objection?: never } | { objection: Objection } {
  if (before && before.kind !== change.table) {
    return { objection: { code: 'invalid', reason: 'Another kind of record has its id.' } };
  }
  const row = mergeChange(before, change);
  if (!row) return { objection: SEND_WHOLE };
  const objection = row === before ? null : objectionTo(row);
  return objection ? { objection } : { row };
}
