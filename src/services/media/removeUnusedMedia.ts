import type { AccountDatabase } from '../storage/AccountDatabase';
import { collectMediaKeys } from '../storage/mediaKeys';
import type { MediaStore } from './MediaStore';

/** Removes the images that no entry, draft, superseded edit or open screen names. */
export async function removeUnusedMedia(
  database: AccountDatabase,
  mediaStore: MediaStore,
): Promise<void> {
  // The index covers each entry's record; a pending entry also has in-flight and base records.
  const unindexedKeys = collectMediaKeys([
    database.getPendingEntries(),
    database.getLocalValues(''),
  ]);
  for (const key of mediaStore.getStoredKeys()) {
    if (!unindexedKeys.has(key) && !database.getMediaKeyIndex().hasKey(key)) {
      await mediaStore.removeImageUnlessHeld(key);
    }
  }
}
