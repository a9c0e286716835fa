import type { LocalRecord, RecordType } from '../domain/records';
import { useStoreSelector } from './useStoreSelector';

/** Also returns a tombstone: check `deleted`. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): LocalRecord<Type> | undefined {
  return useStoreSelector(({ recordStore }) =>
    id ? recordStore.getRecord(type, id) : undefined,
  );
}
