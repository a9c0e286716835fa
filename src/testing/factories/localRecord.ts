import { v4 as createUuid } from 'uuid';
import type {
  LocalRecord,
  RecordDataByType,
  RecordType,
} from '../../domain/records';

export function buildLocalRecord<Type extends RecordType>(
  type: Type,
  data: RecordDataByType[Type],
  overrides: Partial<LocalRecord<Type>> = {},
): LocalRecord<Type> {
  return {
    type,
    id: createUuid(),
    updatedAt: '2027-01-04T10:00:00.000Z',
    deleted: false,
    isPending: false,
    isReadOnly: false,
    data,
    ...overrides,
  };
}
