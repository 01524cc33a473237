// What a device keeps in order to sync. None of it exists without an account.
import { arrayOf, isInteger, isText, maybe, oneOf, shape, type TypeOf } from '@/utils/shape';

import { choice, type Field, id, isId, optional, text } from './fields';
import { defineKind } from './kind';

const anyText = text(Infinity);
const texts: Field<string[]> = { type: 'text', longest: Infinity, is: arrayOf(isText) };

/** Why the server stopped taking this device's token. */
export const ENDINGS = ['signedOut', 'accountDeleted', 'unknownAccount'] as const;

/** Whose garage this is. */
export const isAccount = shape({
  server: isText,
  userId: isId,
  email: isText,
  ended: maybe(oneOf(ENDINGS)),
});
export type Account = TypeOf<typeof isAccount>;

/** A second copy of `LocalSettings.account`, which outlives a lost index and joins a restore. */
export const account = defineKind({
  label: 'account',
  scope: 'device',
  fields: {
    server: anyText,
    userId: id,
    email: { ...anyText, is: isText },
    ended: optional(choice(ENDINGS)),
  },
  together: [],
});

/** A place in the queue. It holds no values: those are read from its record as it is sent. */
export const pending = defineKind({
  label: 'unsent change',
  scope: 'device',
  fields: {
    recordId: id,
    /** Without these, the record goes whole. */
    fields: optional(texts),
    replaces: optional(texts),
    /** The server's reason. A rejected change is shown, and no longer sent. */
    rejection: optional(anyText),
  },
  together: [],
});

/** A pulled row that breaks this version's rules, kept for a version that can read it. */
export const held = defineKind({
  label: 'held record',
  scope: 'device',
  fields: { recordId: id, json: optional(anyText) },
  together: [],
});

/** How far this device has come. Without it, every record is sent and pulled again. */
export const isPosition = shape({
  /** Tells this start from earlier ones. */
  run: isText,
  /** The records that it started with go first, in stored order, and need no place in the queue. */
  toUpload: isInteger,
  uploaded: isInteger,
  cursor: isText,
  /** The ids of the damage that it started with, and so has already tried to mend. */
  damage: arrayOf(isText),
  /** Absent until it has caught up once. */
  syncedAt: maybe(isInteger),
});
export type Position = TypeOf<typeof isPosition>;
