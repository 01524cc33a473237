import type { Kysely } from 'kysely';

/** Times are in milliseconds since 1970. Deleting an account deletes every row with its `user_id`. */
export interface Tables {
  accounts: {
    user_id: string;
    email: string;
    /** The highest `seq` among its records. */
    seq: number;
    /** Its latest commit. */
    commit_number: number;
    commit_tag: string;
    records: number;
    bytes: number;
  };
  /** Earlier commits, by which a cursor is checked. */
  commits: { user_id: string; number: number; tag: string };
  records: {
    user_id: string;
    id: string;
    /** Its place in the account's commit order. */
    seq: number;
    /** Of `receipts` and `body`. */
    bytes: number;
    /** The ids of its latest changes, as JSON. */
    receipts: string;
    /** JSON as text, since `jsonb` refuses `\u0000` and a pull need not parse it. */
    body: string;
  };
  sessions: { user_id: string; token_hash: string; used_at: number };
  /** `name` is `email:<address>` or `google:<sub>`. */
  identities: { name: string; user_id: string };
  /** All that is left of a deleted account, so that its other devices can be told. */
  deleted_accounts: { user_id_hash: string };
  codes: { email_hash: string; code_hash: string; tries: number; expires_at: number };
  /** A subject is a user's id, or an email or network address. */
  limits: { subject_hash: string; name: string; used: number; ends_at: number };
}

export type Database = Kysely<Tables>;
export type Account = Tables['accounts'];
