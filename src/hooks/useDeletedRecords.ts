import type { LocalRecord, RecordType } from '../domain/records';
import { useStoreSelector } from './useStoreSelector';

export function useDeletedRecords<Type extends RecordType>(
  type: Type,
): LocalRecord<Type>[] {
  return useStoreSelector(({ recordStore }) =>
    recordStore.getDeletedRecords(type),
  );
}
