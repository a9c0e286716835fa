import { useSyncExternalStore } from 'react';

import type { AccountServices } from '../services/session/AccountServices';
import { useAccountServices } from './useAccountServices';

/** Renders again when a write changes the selected value, which must keep its identity otherwise. */
export function useStoreSelector<Value>(
  selectValue: (services: AccountServices) => Value,
): Value {
  const services = useAccountServices();
  return useSyncExternalStore(services.database.subscribe, () =>
    selectValue(services),
  );
}
