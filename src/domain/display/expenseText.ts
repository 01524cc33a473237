import type { Category } from '../categories/categories';
import type { Interval } from '../records/recurring';

/** An expense is called by its note, and its category then joins the details. */
export function namesOf(note: string, { name }: Category): { title: string; kind: string | false } {
  const title = note.replace(/\s+/g, ' ').trim();
  return title ? { title, kind: name } : { title: name, kind: false };
}

export const INTERVAL_LABELS: Record<Interval, string> = { month: 'Monthly', year: 'Yearly' };
