import { useQuery } from '@tanstack/react-query';
import type { LibraryItem } from '../domain/records';
import { useAccountServices } from './useAccountServices';

const NO_ITEMS: LibraryItem[] = [];

export function useLibraryItems(): LibraryItem[] {
  const { api } = useAccountServices();
  const { data } = useQuery({
    queryKey: ['library'],
    queryFn: () => api.getLibraryPage({ offset: 0, limit: 200 }),
  });
  return data?.items ?? NO_ITEMS;
}
