import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  useToast,
} from '../../../components/design-system';
import { SyncBanner } from '../../../components/media/SyncBanner';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { sizes, spacing } from '../../../theme/theme';
import { PendingRecords } from './PendingRecords';
import { SupersededEdits } from './SupersededEdits';
import { useTimestampFormat } from './useTimestampFormat';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { syncEngine } = useAccountServices();
  const manualSync = useMutation({
    mutationFn: () => syncEngine.syncNow(),
    onSuccess: () => {
      const { failure } = syncEngine.getStatus();
      if (failure) {
        showToast({ message: t(`sync.title.${failure}`), isError: true });
      }
    },
  });

  return (
    <Screen testID="sync-status-screen">
      <Header title={t('sync.screenTitle')} onBack={navigation.goBack} />
      <ScreenScrollView maxWidth={sizes.formMaxWidth} gap={spacing.xl}>
        <SyncBanner testID="sync-state" />
        <DeviceStatus />
        <PendingRecords />
        <SupersededEdits />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          testID="sync-now"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isLoading={manualSync.isPending}
          onPress={manualSync.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}

function DeviceStatus(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const formatTimestamp = useTimestampFormat();
  const formatCount = (count: number) =>
    count > 0 ? String(count) : t('sync.none');
  return (
    <ListGroup title={t('sync.thisDevice')}>
      <ListRow
        testID="last-synced"
        icon={Clock}
        title={t('sync.lastSynced')}
        value={
          status.lastSyncedAt
            ? formatTimestamp(status.lastSyncedAt)
            : t('sync.never')
        }
      />
      <ListRow
        icon={CloudUpload}
        title={t('sync.photosToUpload')}
        value={formatCount(status.uploadCount)}
      />
      <ListRow
        icon={CloudDownload}
        title={t('sync.photosToDownload')}
        value={formatCount(status.downloadCount)}
      />
      {status.unavailableCount > 0 && (
        <ListRow
          icon={TabletSmartphone}
          title={t('sync.photosElsewhere')}
          subtitle={t('sync.photosElsewhereHint')}
          value={formatCount(status.unavailableCount)}
        />
      )}
      {status.rejectedUploadCount > 0 && (
        <ListRow
          icon={CloudAlert}
          isDestructive
          title={t('sync.photosRejected')}
          subtitle={t('sync.photosRejectedHint')}
          value={formatCount(status.rejectedUploadCount)}
        />
      )}
    </ListGroup>
  );
}
