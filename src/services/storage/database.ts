import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Change } from '@/domain/garage/garage';
import { isStoredRecord, type StoredRecord } from '@/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import { inBatches } from '@/utils/grouping';
import { noProgress, type Progress } from '@/utils/progress';

import { newId } from '../ids';
import {
  FIRST_DATABASE,
  type Index,
  INDEX_KEY,
  isIndex,
  PAGE_SIZE,
  pageKey,
  parseIndex,
  parsePage,
  POINTER_DATABASE,
  POINTER_KEY,
  type Slot,
  STORE_VERSION,
} from './format';

/** AsyncStorage puts a call's keys into one SQL `IN` list, which takes fewer than 999. */
const PAGES_PER_READ = 500;
const PAGES_PER_WRITE = 25;

/** Identifies one state of one store. */
export interface Version {
  storeId: string;
  revision: number;
}

function emptyIndex(): Index {
  return {
    formatVersion: STORE_VERSION,
    storeId: newId(),
    revision: 0,
    slots: [],
    settings: DEFAULT_SETTINGS,
  };
}

function otherSlot(slot: Slot | undefined): Slot {
  return slot === 'a' ? 'b' : 'a';
}

/** The stored records as last read or written. Callers take turns through `Coordination`. */
export class Database {
  private readonly pageOfId = new Map<string, number>();

  private constructor(
    private readonly storage: AsyncStorage,
    private index: Index,
    private pages: StoredRecord[][],
  ) {
    pages.forEach((records, page) => records.forEach(({ id }) => this.pageOfId.set(id, page)));
  }

  /** Reads the store, or returns `known` if that is still current. Throws if it is unreadable. */
  static async open(known: Database | null): Promise<Database> {
    const pointer = await createAsyncStorage(POINTER_DATABASE).getItem(POINTER_KEY);
    const storage = createAsyncStorage(pointer ?? FIRST_DATABASE);
    const text = await storage.getItem(INDEX_KEY);
    if (text === null && pointer === null && (await storage.getAllKeys()).length === 0) {
      return known?.index.revision === 0 ? known : new Database(storage, emptyIndex(), []);
    }

    const index = parseIndex(text);
    if (known?.index.storeId === index.storeId && known.index.revision === index.revision)
      return known;
    const pages: StoredRecord[][] = [];
    for (const keys of inBatches(
      index.slots.map((slot, page) => pageKey(page, slot)),
      PAGES_PER_READ,
    )) {
      const texts = await storage.getMany(keys);
      for (const key of keys) pages.push(parsePage(texts[key]));
    }
    return new Database(storage, index, pages);
  }

  /** Starts a new store beside an unreadable one, which is left as it is. */
  static async createBeside(change: Change, progress?: Progress): Promise<Database> {
    const index = emptyIndex();
    const name = `${FIRST_DATABASE}-${index.storeId}`;
    const database = new Database(createAsyncStorage(name), index, []);
    await database.write(change, progress);
    await createAsyncStorage(POINTER_DATABASE).setItem(POINTER_KEY, name);
    return database;
  }

  get version(): Version {
    return { storeId: this.index.storeId, revision: this.index.revision };
  }

  get contents(): { records: StoredRecord[]; settings: Settings } {
    return { records: this.pages.flat(), settings: this.index.settings };
  }

  find(id: string): StoredRecord | undefined {
    const page = this.pageOfId.get(id);
    return page === undefined ? undefined : this.pages[page]?.find((record) => record.id === id);
  }

  /**
   * All or nothing. Changed pages go to their idle slots, where nothing reads them until the one
   * write of the index that names them, so a change of any size can stop at any point.
   */
  async write(change: Change, progress: Progress = noProgress): Promise<void> {
    const { storage, index: old } = this;
    const { pages, touched, added } = this.place(change.records);
    const slots = old.slots.slice();
    for (const page of touched) slots[page] = otherSlot(old.slots[page]);
    const index = {
      ...old,
      revision: old.revision + 1,
      slots,
      settings: { ...old.settings, ...change.settings },
    };
    if (!isIndex(index)) throw new Error('The settings are not valid.');

    // Pages with no index would look like a damaged store.
    if (old.revision === 0) await storage.setItem(INDEX_KEY, JSON.stringify(old));
    const batches = inBatches(touched, PAGES_PER_WRITE);
    for (const [done, batch] of batches.entries()) {
      await progress(done / batches.length);
      for (const page of batch) this.checkChanged(page, pages[page]!);
      await storage.setMany(
        Object.fromEntries(
          batch.map((page) => [pageKey(page, slots[page]!), JSON.stringify(pages[page])]),
        ),
      );
    }
    await storage.setItem(INDEX_KEY, JSON.stringify(index));

    this.index = index;
    this.pages = pages;
    added.forEach((page, id) => this.pageOfId.set(id, page));
    await this.discard(
      touched.flatMap((page) => (old.slots[page] ? pageKey(page, old.slots[page]) : [])),
    );
  }

  /** Whatever is written must pass the check that reading applies. */
  private checkChanged(page: number, records: readonly StoredRecord[]): void {
    const changed = records.filter((record, at) => record !== this.pages[page]?.[at]);
    if (!changed.every(isStoredRecord)) throw new Error('An entry is not valid.');
  }

  /** A known record keeps its place, and a new one joins the last page. */
  private place(records: readonly StoredRecord[]): {
    pages: StoredRecord[][];
    touched: number[];
    added: Map<string, number>;
  } {
    const pages = this.pages.slice();
    const touched = new Set<number>();
    const added = new Map<string, number>();
    for (const record of records) {
      const known = this.pageOfId.get(record.id);
      const last = pages.length - 1;
      const page = known ?? (last >= 0 && pages[last]!.length < PAGE_SIZE ? last : last + 1);
      if (!touched.has(page)) pages[page] = pages[page]?.slice() ?? [];
      touched.add(page);
      const contents = pages[page]!;
      if (known === undefined) {
        contents.push(record);
        added.set(record.id, page);
      } else contents[contents.findIndex(({ id }) => id === record.id)] = record;
    }
    return { pages, touched: [...touched], added };
  }

  /** The change is already saved, and a slot left behind is overwritten by the page's next write. */
  private async discard(keys: string[]): Promise<void> {
    for (const batch of inBatches(keys, PAGES_PER_READ))
      await this.storage.removeMany(batch).catch(() => {});
  }
}
