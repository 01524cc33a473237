import { randomUUID } from 'node:crypto';

import { changeBetween, wholeChange } from '@/domain/sync/merge';

export const HOUR = 3_600_000;

export const add = (row) => wholeChange(randomUUID(), row);

/** Stamped as a device stamps it: by its clock, and above the row's last change. */
export const edit = (row, fields, clock = Date.now()) =>
  changeBetween(randomUUID(), row, {
    ...row,
    ...fields,
    updatedAt: Math.max(clock, row.updatedAt + 1),
  });

export const remove = (row, clock) => edit(row, { deleted: true }, clock);

/** A record of a kind that only a newer app knows. */
export const novel = (fields) => ({
  kind: 'novelty',
  id: randomUUID(),
  updatedAt: 1_700_000_000_000,
  deleted: false,
  ...fields,
});

export const idsOf = (list) => list.map(({ id }) => id);

/** An answer's status and error code. */
export const outcome = ({ status, body }) => [status, body.code].filter(Boolean).join(' ');
