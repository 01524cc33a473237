import { isId, isStoredRecord, type StoredRecord } from '@/domain/records';
import { isSettings } from '@/domain/records/settings';
import { arrayOf, isInteger, oneOf, shape, type TypeOf } from '@/utils/shape';

export const STORE_VERSION = 1;

export const FIRST_DATABASE = 'garage';
/** Names the database in use, once a damaged one has been set aside. */
export const POINTER_DATABASE = 'garage-pointer';
export const POINTER_KEY = 'current';
export const INDEX_KEY = 'index';

/** With the longest notes, a full page stays under the 1 MB that Android reads in one value. */
export const PAGE_SIZE = 150;

/** Each page has two keys. A write fills the idle one, and the index then names it. */
export type Slot = 'a' | 'b';

export function pageKey(page: number, slot: Slot): string {
  return `page/${page}/${slot}`;
}

export const isIndex = shape({
  formatVersion: oneOf([STORE_VERSION]),
  storeId: isId,
  /** Rises with each write. At 0, nothing has been saved yet. */
  revision: isInteger,
  slots: arrayOf(oneOf(['a', 'b'])),
  settings: isSettings,
});

export type Index = TypeOf<typeof isIndex>;

export class NewerStore extends Error {}

function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return null;
  }
}

export function parseIndex(text: string | null): Index {
  const index = parseJson(text);
  if (Number((index as Partial<Index> | null)?.formatVersion) > STORE_VERSION) {
    throw new NewerStore('The saved data is from a newer version of the app.');
  }
  if (!isIndex(index)) throw new Error('The index of saved entries is damaged.');
  return index;
}

export function parsePage(text: string | null | undefined): StoredRecord[] {
  const page = parseJson(text);
  if (!Array.isArray(page) || page.length === 0 || !page.every(isStoredRecord)) {
    throw new Error('Some saved entries are damaged.');
  }
  return page;
}
