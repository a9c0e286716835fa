import { useCallback } from 'react';

import type { SettingsData } from '../domain/records';
import { createDefaultSettings } from '../domain/settings/createDefaultSettings';
import { useAccountServices } from './useAccountServices';
import { usePlatform } from './usePlatform';
import { useStoreSelector } from './useStoreSelector';

interface SettingsWriter {
  /** False on a new device until its first download completes. */
  canSaveSettings: boolean;
  saveSettings(changedFields: Partial<SettingsData>): Promise<void>;
}

export function useSaveSettings(): SettingsWriter {
  const { currencyCode } = usePlatform().locale;
  const { recordStore, user } = useAccountServices();
  const canSaveSettings = useStoreSelector(() => recordStore.canSaveSettings());
  const saveSettings = useCallback(
    (changedFields: Partial<SettingsData>) =>
      recordStore.updateSettings(
        user.id,
        changedFields,
        createDefaultSettings(currencyCode),
      ),
    [recordStore, user.id, currencyCode],
  );
  return { canSaveSettings, saveSettings };
}
