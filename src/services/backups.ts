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
/**
 * Written last: a copy without it was cut short. Renaming a finished folder would not do, since
 * expo-file-system leaves the contents behind on Android 7.
 */
const MARKER = 'complete';

interface Copy extends Version {
  folder: Directory;
  sequence: number;
  complete: boolean;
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
      const complete = new File(folder, MARKER).exists;
      return { folder, storeId, sequence: Number(sequence), revision: Number(revision), complete };
    })
    .sort((a, b) => b.sequence - a.sequence);
}

export const backups: Backups | null = {
  latest: () =>
    (
      copies()
        .find((copy) => copy.complete)
        ?.folder.list() ?? []
    )
      .filter((file): file is File => file.name !== MARKER && file instanceof File)
      .map((file) => ({ name: file.name, size: file.size, read: () => file.bytes() })),

  has: ({ storeId, revision }) =>
    copies().some(
      (copy) => copy.complete && copy.storeId === storeId && copy.revision === revision,
    ),

  save: ({ storeId, revision }, texts) => {
    for (const copy of copies()) if (!copy.complete) copy.folder.delete();
    const earlier = copies();
    if (texts.length > 0) {
      const folder = new Directory(
        root(),
        `${(earlier[0]?.sequence ?? 0) + 1}_${storeId}_${revision}`,
      );
      folder.create({ intermediates: true });
      texts.forEach((text, part) => new File(folder, `fuel-ledger-${part + 1}.csv`).write(text));
      new File(folder, MARKER).create();
    }
    for (const copy of earlier) if (copy.storeId === storeId) copy.folder.delete();
  },
};
