import type { Backups } from './backups';

/** A browser has no folder that the system backs up. */
export const backups: Backups | null = null;
