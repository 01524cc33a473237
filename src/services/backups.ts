import { Directory, File, Paths } from 'expo-file-system';

import type { PickedFile } from './files';
import type { Version } from './storage/database';

/** The exports that a phone keeps in its documents folder, which the system backs up. */
export interface Backups {
  /** The files of the most recent copy: one, unless the export came in parts. */
  latest: () => PickedFile[];
  has: (version: Version) => boolean;
  /** Replaces this store's earlier copy. Copies made from other stores are never touched. */
  save: (version: Version, texts: readonly string[]) => void;
}

/** A copy is a folder named `<sequence>_<store id>_<revision>`. */
const COPY_NAME = /^(\d+)_(.+)_(\d+)$/;

interface Copy extends Version {
  folder: Directory;
  sequence: number;
}

function root(): Directory {
  return new Directory(Paths.document, 'backups');
}

/** Newest first. */
function copies(): Copy[] {
  if (!root().exists) return [];
  return root()
    .list()
    .flatMap((folder) => {
      const [, sequence, storeId, revision] = COPY_NAME.exec(folder.name) ?? [];
      if (!storeId || !(folder instanceof Directory)) return [];
      return { folder, storeId, sequence: Number(sequence), revision: Number(revision) };
    })
    .sort((a, b) => b.sequence - a.sequence);
}

export const backups: Backups | null = {
  latest: () =>
    (copies()[0]?.folder.list() ?? [])
      .filter((file) => file instanceof File)
      .map((file) => ({ name: file.name, size: file.size, read: () => file.bytes() })),

  has: ({ storeId, revision }) =>
    copies().some((copy) => copy.storeId === storeId && copy.revision === revision),

  save: ({ storeId, revision }, texts) => {
    const earlier = copies();
    if (texts.length > 0) {
      // Writing a file is not atomic, so the copy gets its name only once it is whole.
      const draft = new Directory(root(), 'unfinished');
      if (draft.exists) draft.delete();
      draft.create({ intermediates: true });
      texts.forEach((text, part) => new File(draft, `fuel-ledger-${part + 1}.csv`).write(text));
      draft.rename(`${(earlier[0]?.sequence ?? 0) + 1}_${storeId}_${revision}`);
    }
    for (const copy of earlier) if (copy.storeId === storeId) copy.folder.delete();
  },
};
