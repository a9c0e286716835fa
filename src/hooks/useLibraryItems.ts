import type { LibraryItem } from '../domain/records';
import { useLibrary } from './useLibrary';

/** The public library in browsing order; empty until its first download on this device. */
export function useLibraryItems(): LibraryItem[] {
  return useLibrary().items;
}
