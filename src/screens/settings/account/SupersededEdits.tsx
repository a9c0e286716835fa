import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  Section,
  Text,
  useDialog,
  useSaveFeedback,
} from '../../../components/design-system';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import type { SupersededEdit } from '../../../services/storage/SupersededEditStore';
import { PagedListGroup } from './PagedListGroup';
import { useRecordDescription } from './useRecordDescription';
import { useTimestampFormat } from './useTimestampFormat';

export function SupersededEdits(): ReactElement | null {
  const { t } = useTranslation();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const { supersededEditStore } = useAccountServices();
  const edits = useStoreSelector(() => supersededEditStore.getEdits());

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.clearTitle'),
      message: t('sync.clearMessage'),
      confirmLabel: t('sync.clearSuperseded'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(() => supersededEditStore.removeEdits(edits));
    }
  }

  if (edits.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('sync.supersededTitle')}
      action={{
        testID: 'clear-superseded-edits',
        label: t('sync.clearSuperseded'),
        onPress: confirmClear,
      }}
    >
      <Text variant="caption" color="textSecondary">
        {t('sync.supersededHint')}
      </Text>
      <PagedListGroup
        testID="superseded-edits"
        items={edits}
        renderRow={edit => (
          <SupersededEditRow key={edit.record.changeId} edit={edit} />
        )}
      />
    </Section>
  );
}

function SupersededEditRow({ edit }: { edit: SupersededEdit }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const { supersededEditStore } = useAccountServices();
  const formatTimestamp = useTimestampFormat();
  const { name, subtitle } = useRecordDescription(edit.record);

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.restoreTitle'),
      message: t('sync.restoreMessage', {
        name,
        time: formatTimestamp(edit.record.updatedAt),
      }),
      confirmLabel: t('common.restore'),
    });
    if (isConfirmed) {
      await runSave(
        () => supersededEditStore.restoreEdit(edit),
        t('sync.restored'),
      );
    }
  }

  return (
    <ListRow
      testID="superseded-edit"
      title={name}
      subtitle={subtitle}
      trailing={
        <Button
          testID="restore-edit"
          variant="secondary"
          size="small"
          label={t('common.restore')}
          onPress={confirmRestore}
        />
      }
    />
  );
}
