import type { FastifyRequest } from 'fastify';
import addresses from 'ipaddr.js';
import { sql } from 'kysely';

import type { Database } from './database/tables';
import { figure, Refusal } from './http/refusal';
import { hashOf } from './secrets';

const SPAN_MS = { minute: 60_000, hour: 3_600_000, day: 86_400_000 };

export interface Limit {
  /** What is counted, as the refusal says it: "codes for one address". */
  what: string;
  most: number;
  per: keyof typeof SPAN_MS;
}

const nameOf = ({ what, per }: Limit): string => `${what} per ${per}`;

function waitOf(seconds: number): string {
  if (seconds <= 90) return `${seconds} s`;
  return seconds <= 5_400 ? `${Math.ceil(seconds / 60)} min` : `${Math.ceil(seconds / 3_600)} h`;
}

/** Counts one use, in a window that starts with the first. Throws past the limit. */
export async function spend(db: Database, subject: string, limit: Limit): Promise<void> {
  const now = Date.now();
  const isOver = sql`limits.ends_at <= ${now}`;
  const { used, ends_at } = await db
    .insertInto('limits')
    .values({
      subject_hash: hashOf(subject),
      name: nameOf(limit),
      used: 1,
      ends_at: now + SPAN_MS[limit.per],
    })
    .onConflict((conflict) =>
      conflict.columns(['subject_hash', 'name']).doUpdateSet({
        used: sql`case when ${isOver} then 1 else limits.used + 1 end`,
        ends_at: sql`case when ${isOver} then excluded.ends_at else limits.ends_at end`,
      }),
    )
    .returning(['used', 'ends_at'])
    .executeTakeFirstOrThrow();
  if (used <= limit.most) return;
  const retryAfter = Math.ceil((ends_at - now) / 1000);
  throw new Refusal(
    'tooFrequent',
    `The limit is ${figure(limit.most)} ${nameOf(limit)}. Try again in ${waitOf(retryAfter)}.`,
    { limit: limit.most, retryAfter },
  );
}

/** Gives back one use of each of a subject's limits. */
export async function refund(db: Database, subject: string): Promise<void> {
  await db
    .updateTable('limits')
    .set({ used: sql`used - 1` })
    .where('subject_hash', '=', hashOf(subject))
    .where('used', '>', 0)
    .execute();
}

/** The subject for a request's network address. One IPv6 client has a whole /64. */
export function clientOf({ ip }: FastifyRequest): string {
  const bytes = addresses.isValid(ip) ? addresses.process(ip).toByteArray() : [];
  return bytes.slice(0, 8).join();
}
