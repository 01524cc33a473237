import type { Database } from './database/tables';
import type { Settings } from './settings';

/** What every group of routes is given. */
export interface Context {
  db: Database;
  settings: Settings;
}
