import type { LocalRecord } from '../domain/records';
import type { ChildRecordType } from '../services/storage/RecordIndex';
import { useStoreSelector } from './useStoreSelector';

/** An order's live payments, or a customer's live schemes, follow-ups or orders. */
export function useChildRecords<Type extends ChildRecordType>(
  type: Type,
  parentId: string,
): LocalRecord<Type>[] {
  return useStoreSelector(({ recordStore }) =>
    recordStore.getChildRecords(type, parentId),
  );
}
