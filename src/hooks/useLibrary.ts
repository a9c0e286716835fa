import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { LibraryItem } from '../domain/records';
import {
  downloadLibraryItems,
  getStoredLibraryItems,
} from '../services/library/downloadLibrary';
import { useAccountServices } from './useAccountServices';
import { usePlatform } from './usePlatform';
import { useStoreSelector } from './useStoreSelector';

const STALE_TIME_MS = 60 * 60 * 1000;
const NO_ITEMS: LibraryItem[] = [];

interface Library {
  /** The stored copy, which also serves offline. */
  items: LibraryItem[];
  /** The state of the latest download. */
  status: 'loading' | 'downloaded' | 'offline' | 'failed';
  retryDownload: () => void;
}

export function useLibrary(): Library {
  const services = useAccountServices();
  const { network } = usePlatform();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const items = useStoreSelector(getStoredLibraryItems) ?? NO_ITEMS;
  const { isSuccess, isError, isFetching, refetch } = useQuery({
    queryKey: ['library', services.user.id],
    queryFn: () => downloadLibraryItems(services),
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
    retry: false,
  });

  function getStatus(): Library['status'] {
    if (!isOnline) {
      return 'offline';
    }
    if (isError && !isFetching) {
      return 'failed';
    }
    return isSuccess ? 'downloaded' : 'loading';
  }

  return { items, status: getStatus(), retryDownload: refetch };
}
