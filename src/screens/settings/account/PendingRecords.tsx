import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/design-system';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import type { RecordEntry } from '../../../services/storage/types';
import { formatRejectionReason } from './formatRejectionReason';
import { PagedListGroup } from './PagedListGroup';
import { useRecordDescription } from './useRecordDescription';

function renderRow(entry: RecordEntry): ReactElement {
  return <PendingRecordRow key={entry.record.changeId} entry={entry} />;
}

/** The records that the server rejected, then those that it has not received yet. */
export function PendingRecords(): ReactElement {
  const { t } = useTranslation();
  const entries = useStoreSelector(({ database }) =>
    database.getPendingEntries(),
  );
  return (
    <>
      <PagedListGroup
        testID="rejected-records"
        title={t('sync.rejectedTitle')}
        items={entries.filter(entry => entry.error)}
        renderRow={renderRow}
      />
      <PagedListGroup
        testID="pending-records"
        title={t('sync.pendingTitle')}
        items={entries.filter(entry => !entry.error).reverse()}
        renderRow={renderRow}
      />
    </>
  );
}

function PendingRecordRow({
  entry: { record, error },
}: {
  entry: RecordEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { name, subtitle, openRecord } = useRecordDescription(record);
  if (!error) {
    return (
      <ListRow
        testID="pending-record"
        title={name}
        subtitle={subtitle}
        onPress={openRecord}
      />
    );
  }
  const reason =
    error.code === 'recordTooLarge'
      ? t('sync.rejectedTooLarge')
      : formatRejectionReason(error.message);
  return (
    <ListRow
      testID="rejected-record"
      title={name}
      subtitle={`${subtitle}\n${reason}`}
      onPress={openRecord}
    />
  );
}
