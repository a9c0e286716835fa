import { useSyncExternalStore } from 'react';

import type { SyncStatus } from '../services/sync/SyncEngine';
import { useAccountServices } from './useAccountServices';

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useAccountServices();
  return useSyncExternalStore(syncEngine.subscribe, () =>
    syncEngine.getStatus(),
  );
}
