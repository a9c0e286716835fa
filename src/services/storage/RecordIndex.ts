import type { LocalRecord, RecordType } from '../../domain/records';
import type { AccountDatabase } from './AccountDatabase';
import { hasUnknownEnumValue } from './recordSchemas';
import type { RecordEntry } from './types';

const PARENT_ID_FIELDS = {
  scheme: 'customerId',
  followUp: 'customerId',
  order: 'customerId',
  payment: 'orderId',
} as const;

export type ChildRecordType = keyof typeof PARENT_ID_FIELDS;

type RecordList = LocalRecord<RecordType>[];
type ListsByName = Map<string, RecordList>;

const LIVE_LIST = 'live';
const DELETED_LIST = 'deleted';
const EMPTY_LIST: RecordList = [];

function createLocalRecord({
  record,
  pending,
}: RecordEntry): LocalRecord<RecordType> {
  const { type } = record;
  let isReadOnly: boolean | undefined;
  return {
    type,
    id: record.id,
    updatedAt: record.updatedAt,
    deleted: record.deleted,
    isPending: pending,
    data: record.data,
    // Computed on first use, because it visits every field and lists do not need it.
    get isReadOnly() {
      isReadOnly ??= hasUnknownEnumValue(type, record.data);
      return isReadOnly;
    },
  };
}

/** A live child record is also in a list that is named by its parent's id. */
function getListNames({ record }: RecordEntry): string[] {
  if (record.deleted) {
    return [DELETED_LIST];
  }
  const data: Record<string, unknown> = record.data;
  const parentId = data[PARENT_ID_FIELDS[record.type as ChildRecordType]];
  return typeof parentId === 'string' ? [LIVE_LIST, parentId] : [LIVE_LIST];
}

function haveSameRecords(first: RecordList, second?: RecordList): boolean {
  return (
    first.length === second?.length &&
    first.every((record, index) => record === second[index])
  );
}

/** Lists of records, built on demand. A record or a list keeps its identity until it changes. */
export class RecordIndex {
  private readonly localRecords = new WeakMap<
    RecordEntry,
    LocalRecord<RecordType>
  >();
  private readonly listsByType = new Map<string, ListsByName>();
  private readonly staleTypes = new Set<string>();

  constructor(protected readonly database: AccountDatabase) {
    database.subscribe(({ entries }) =>
      entries?.forEach(entry => this.staleTypes.add(entry.record.type)),
    );
  }

  /** Also returns a tombstone. */
  getRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): LocalRecord<Type> | undefined {
    const entry = this.database.getEntry(type, id);
    return entry && (this.getLocalRecord(entry) as LocalRecord<Type>);
  }

  /** The live records, in no defined order. The array is shared: copy it before sorting. */
  getRecords<Type extends RecordType>(type: Type): LocalRecord<Type>[] {
    return this.getList(type, LIVE_LIST);
  }

  getDeletedRecords<Type extends RecordType>(type: Type): LocalRecord<Type>[] {
    return this.getList(type, DELETED_LIST);
  }

  /** An order's live payments, or a customer's live schemes, follow-ups or orders. */
  getChildRecords<Type extends ChildRecordType>(
    type: Type,
    parentId: string,
  ): LocalRecord<Type>[] {
    return this.getList(type, parentId);
  }

  private getLocalRecord(entry: RecordEntry): LocalRecord<RecordType> {
    let localRecord = this.localRecords.get(entry);
    if (!localRecord) {
      localRecord = createLocalRecord(entry);
      this.localRecords.set(entry, localRecord);
    }
    return localRecord;
  }

  private getList<Type extends RecordType>(
    type: Type,
    listName: string,
  ): LocalRecord<Type>[] {
    let lists = this.listsByType.get(type);
    if (!lists || this.staleTypes.has(type)) {
      lists = this.buildLists(type, lists);
      this.listsByType.set(type, lists);
      this.staleTypes.delete(type);
    }
    return (lists.get(listName) ?? EMPTY_LIST) as LocalRecord<Type>[];
  }

  private buildLists(
    type: RecordType,
    previousLists?: ListsByName,
  ): ListsByName {
    const lists: ListsByName = new Map();
    for (const entry of this.database.getEntries(type)) {
      for (const listName of getListNames(entry)) {
        const list = lists.get(listName) ?? [];
        list.push(this.getLocalRecord(entry));
        lists.set(listName, list);
      }
    }
    previousLists?.forEach((previousList, listName) => {
      if (haveSameRecords(previousList, lists.get(listName))) {
        lists.set(listName, previousList);
      }
    });
    return lists;
  }
}
