import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import type { SettingsData } from '../domain/records';
import { createDefaultSettings } from '../domain/settings/createDefaultSettings';
import type { Unsubscribe } from '../services/Emitter';

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** The account's settings; the defaults before sign-in and until the settings are downloaded. */
export function useSettings(): SettingsData {
  const { accountServices, platform } = useServices();
  const { currencyCode } = platform.locale;
  const settings = useSyncExternalStore(
    accountServices?.database.subscribe ?? subscribeToNothing,
    () =>
      accountServices?.recordStore.getRecord(
        'settings',
        accountServices.user.id,
      )?.data,
  );
  return useMemo(
    () => settings ?? createDefaultSettings(currencyCode),
    [settings, currencyCode],
  );
}
