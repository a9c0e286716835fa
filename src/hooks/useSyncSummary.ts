import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { SyncStatus } from '../services/sync/SyncEngine';
import type { Tone } from '../theme/theme';
import { useSyncStatus } from './useSyncStatus';

const APPEARANCE_BY_STATE = {
  synced: { tone: 'success', icon: CloudCheck },
  syncing: { tone: 'neutral', icon: RefreshCw },
  firstDownload: { tone: 'neutral', icon: CloudDownload },
  offline: { tone: 'warning', icon: CloudOff },
  unreachable: { tone: 'warning', icon: CloudOff },
  unexpected: { tone: 'warning', icon: CloudAlert },
  storageFull: { tone: 'danger', icon: HardDrive },
  rejected: { tone: 'danger', icon: CloudAlert },
} as const;

type SyncState = keyof typeof APPEARANCE_BY_STATE;

interface SyncSummary {
  state: SyncState;
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  /** The completed fraction of the image transfers, while there are any. */
  progress?: number;
}

function selectSyncState(status: SyncStatus): SyncState {
  if (status.failure) {
    return status.failure;
  }
  if (status.lastSyncedAt === null && status.pendingCount === 0) {
    return 'firstDownload';
  }
  if (status.rejectedCount + status.rejectedUploadCount > 0) {
    return 'rejected';
  }
  return status.pendingCount + status.uploadCount + status.downloadCount > 0
    ? 'syncing'
    : 'synced';
}

/** "3 changes and 2 photos" */
export function formatUnsyncedItems(
  t: TFunction,
  changeCount: number,
  photoCount: number,
): string {
  const changes = t('sync.changeCount', { count: changeCount });
  const photos = t('sync.photoCount', { count: photoCount });
  if (changeCount > 0 && photoCount > 0) {
    return t('sync.changesAndPhotos', { changes, photos });
  }
  return photoCount > 0 ? photos : changes;
}

function formatMessage(
  t: TFunction,
  state: SyncState,
  status: SyncStatus,
): string {
  const count = status.pendingCount + status.uploadCount;
  const items = formatUnsyncedItems(t, status.pendingCount, status.uploadCount);
  switch (state) {
    case 'offline':
    case 'unreachable':
    case 'unexpected':
      return count > 0
        ? t('sync.message.savedHere', { items, count })
        : t('sync.message.keepWorking');
    case 'syncing':
      return count > 0
        ? t('sync.message.sending', { items })
        : t('sync.message.downloading', { count: status.downloadCount });
    case 'firstDownload':
      return t('sync.message.firstDownload', { count: status.recordCount });
    case 'rejected':
      return t('sync.message.rejected', {
        items: formatUnsyncedItems(
          t,
          status.rejectedCount,
          status.rejectedUploadCount,
        ),
      });
    default:
      return t(`sync.message.${state}`);
  }
}

/** The sync status in the user's words. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const state = selectSyncState(status);
  const remainingCount = status.uploadCount + status.downloadCount;
  return {
    ...APPEARANCE_BY_STATE[state],
    state,
    title: t(`sync.title.${state}`),
    message: formatMessage(t, state, status),
    progress:
      state === 'syncing' && remainingCount > 0
        ? status.transferredCount / (status.transferredCount + remainingCount)
        : undefined,
  };
}
