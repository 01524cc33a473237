import { clamped } from '@/domain/sync/merge';
import {
  MAX_PUSH_CHANGES,
  MAX_RECORD_BYTES,
  type PendingChange,
  type Row,
} from '@/domain/sync/protocol';

import type { Tables } from '../database/tables';
import { figure } from '../http/refusal';
import { judge, type Objection } from './judge';

export type StoredRow = Omit<Tables['records'], 'user_id' | 'id'>;

/** Takes what a change adds from the account's quota, or objects. */
export type Reserve = (records: number, bytes: number) => Objection | null;

const TOO_LARGE: Objection = {
  code: 'tooLarge',
  reason: `A record may be at most ${figure(MAX_RECORD_BYTES)} bytes.`,
};

/** One record, as a push changes it. */
export class Draft {
  /** Its `seq` is the one that it had before the push. */
  stored: StoredRow | undefined;
  accepted = false;
  changed = false;
  /** A change that was new to the server lost, or was already true. */
  overruled = false;
  /** The sender holds the record exactly as it now is. */
  senderHasIt = false;
  private row: Row | undefined;
  private receipts: string[];

  constructor(stored: StoredRow | undefined) {
    this.stored = stored;
    this.row = stored && JSON.parse(stored.body);
    this.receipts = stored ? JSON.parse(stored.receipts) : [];
  }

  apply(sent: PendingChange, now: number, reserve: Reserve): Objection | null {
    const objection = this.receipts.includes(sent.id) ? null : this.merge(sent, now, reserve);
    this.accepted ||= !objection;
    return objection;
  }

  private merge(sent: PendingChange, now: number, reserve: Reserve): Objection | null {
    const before = this.row;
    // Above the record's own stamp, so that edits clamped in one millisecond keep their order.
    const change = clamped(sent, Math.max(now, (before?.updatedAt ?? 0) + 1));
    const verdict = judge(before, change);
    if (verdict.objection) return verdict.objection;
    const { row } = verdict;
    // A change that loses now would lose again, so it needs no receipt.
    if (row === before) {
      this.overruled = true;
      this.senderHasIt = false;
      return null;
    }

    const body = JSON.stringify(row);
    const size = Buffer.byteLength(body);
    if (size > MAX_RECORD_BYTES) return TOO_LARGE;
    const ids = [...this.receipts, ...(sent.replaces ?? []), sent.id].slice(-MAX_PUSH_CHANGES);
    const receipts = JSON.stringify(ids);
    const bytes = size + Buffer.byteLength(receipts);
    const objection = reserve(before ? 0 : 1, bytes - (this.stored?.bytes ?? 0));
    if (objection) return objection;

    this.stored = { seq: this.stored?.seq ?? 0, bytes, receipts, body };
    this.row = row;
    this.receipts = ids;
    this.changed = true;
    this.senderHasIt = change === sent && sent.whole === true && !before;
    return null;
  }
}
