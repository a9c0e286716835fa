import { useMemo } from 'react';
import type { Scheme, SchemeData } from '../domain/records';
import { selectRoomOptions } from '../domain/schemes/options';
import { useAccountServices } from './useAccountServices';
import { useRecords } from './useRecords';

/** Returns the stored options of the room that `data` belongs to, in order of creation. */
export function useRoomOptions(data: SchemeData): Scheme[] {
  const { recordStore } = useAccountServices();
  const schemes = useRecords('scheme');
  return useMemo(
    () =>
      selectRoomOptions(data, schemes, id =>
        recordStore.getRecord('scheme', id),
      ),
    [data, recordStore, schemes],
  );
}
