import type { LocalRecord, RecordType } from '../domain/records';
import { useStoreSelector } from './useStoreSelector';

/** The live records, in no defined order. The array is shared: copy it before sorting. */
export function useRecords<Type extends RecordType>(
  type: Type,
): LocalRecord<Type>[] {
  return useStoreSelector(({ recordStore }) => recordStore.getRecords(type));
}
