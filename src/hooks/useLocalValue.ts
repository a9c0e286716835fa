import { useCallback } from 'react';

import { useAccountServices } from './useAccountServices';
import { useStoreSelector } from './useStoreSelector';

/** A JSON value that belongs to this account on this device and never syncs. */
export function useLocalValue<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const { localValueStore } = useAccountServices();
  const storedValue = useStoreSelector(() =>
    localValueStore.getValue<Value>(name),
  );
  const setValue = useCallback(
    (value: Value | undefined) => localValueStore.setValue(name, value),
    [localValueStore, name],
  );
  return [storedValue, setValue];
}
