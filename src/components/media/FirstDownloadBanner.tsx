import { useState, type ReactElement } from 'react';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SyncBanner } from './SyncBanner';

/** Shows a new device's progress until the account's records and images have arrived. */
export function FirstDownloadBanner(): ReactElement | null {
  const { recordStore } = useAccountServices();
  const { isSyncing, lastSyncedAt, downloadCount } = useSyncStatus();
  // The device that signed up already has the settings, and nothing to download.
  const [isVisible, setIsVisible] = useState(
    () => !recordStore.canSaveSettings(),
  );
  if (isVisible && lastSyncedAt !== null && !isSyncing && downloadCount === 0) {
    setIsVisible(false);
  }
  return isVisible ? <SyncBanner testID="first-download" /> : null;
}
