import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/usePlatform';
import { isPlatformError } from '../../platform/PlatformError';
import { useDialog } from '../design-system';

interface FailureCounts {
  failedCount: number;
  totalCount: number;
}

/** Returns a function that explains a failed photo import and resolves when its dialog closes. */
export function usePhotoErrorDialog(): (
  error: unknown,
  counts: FailureCounts,
) => Promise<void> {
  const { t } = useTranslation();
  const { crashReporter, permissions } = usePlatform();
  const { showDialog } = useDialog();

  async function offerSettings(): Promise<void> {
    const actionId = await showDialog({
      title: t('photos.deniedTitle'),
      message: t('photos.deniedMessage'),
      actions: [
        { id: 'open-settings', label: t('photos.openSettings') },
        { id: 'cancel', label: t('photos.notNow') },
      ],
    });
    if (actionId === 'open-settings') {
      await permissions.openSettings();
    }
  }

  return async (error, counts) => {
    if (isPlatformError(error, 'permissionDenied')) {
      await offerSettings();
      return;
    }
    const isUnreadable = isPlatformError(error, 'unreadableImage');
    if (!isUnreadable && !isPlatformError(error, 'diskFull')) {
      crashReporter.reportError(error);
    }
    await showDialog({
      title:
        counts.totalCount === 1
          ? t('photos.failedTitle')
          : t('photos.partlyFailedTitle', { ...counts }),
      message: isUnreadable
        ? t('photos.unreadableMessage')
        : t('photos.storageMessage'),
      actions: [{ id: 'close', label: t('photos.ok') }],
    });
  };
}
