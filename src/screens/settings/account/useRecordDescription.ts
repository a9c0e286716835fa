import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../../hooks/useAccountServices';
import type { RecordStore } from '../../../services/storage/RecordStore';
import type { SyncRecord } from '../../../services/storage/types';
import { useTimestampFormat } from './useTimestampFormat';

interface RecordDescription {
  name: string;
  subtitle: string;
  /** Opens the screen on which the record can be edited. */
  openRecord?: () => void;
}

function getOrderId({ type, id, data }: SyncRecord): string | undefined {
  if (type === 'order' || type === 'orderStatus') {
    return id;
  }
  return 'orderId' in data ? data.orderId : undefined;
}

function getCustomerId(
  record: SyncRecord,
  recordStore: RecordStore,
): string | null | undefined {
  if (record.type === 'customer') {
    return record.id;
  }
  if ('customerId' in record.data) {
    return record.data.customerId;
  }
  return recordStore.getRecord('order', getOrderId(record) ?? '')?.data
    .customerId;
}

/** A record without a name of its own goes by its customer's. */
function getRecordName(
  record: SyncRecord,
  recordStore: RecordStore,
): string | undefined {
  const { data } = record;
  if ('name' in data) {
    return data.name;
  }
  if ('businessName' in data) {
    return data.businessName;
  }
  return recordStore.getRecord(
    'customer',
    getCustomerId(record, recordStore) ?? '',
  )?.data.name;
}

export function useRecordDescription(record: SyncRecord): RecordDescription {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const formatTimestamp = useTimestampFormat();
  const type = t(`sync.recordType.${record.type}`, {
    defaultValue: t('sync.recordType.unknown'),
  });

  function openRecord(): void {
    const orderId = getOrderId(record);
    const customerId = getCustomerId(record, recordStore);
    if (record.type === 'product') {
      navigation.navigate('ProductForm', { productId: record.id });
    } else if (record.type === 'scheme') {
      navigation.navigate('SchemeDetail', { schemeId: record.id });
    } else if (orderId) {
      navigation.navigate('Order', { orderId });
    } else if (customerId) {
      navigation.navigate('CustomerDetail', { customerId });
    } else {
      navigation.navigate('Home', { screen: 'Settings' }, { pop: true });
    }
  }

  return {
    name: getRecordName(record, recordStore) || type,
    subtitle: t(
      record.deleted ? 'sync.deletedSubtitle' : 'sync.recordSubtitle',
      {
        type,
        time: formatTimestamp(record.updatedAt),
      },
    ),
    openRecord: record.deleted ? undefined : openRecord,
  };
}
