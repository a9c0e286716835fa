import { useRef, useState } from 'react';
import { createProductSnapshot } from '../../domain/layers';
import {
  isProduct,
  type CatalogueEntry,
} from '../../domain/products/catalogue';
import type { ProductCategory, ProductSnapshot } from '../../domain/records';
import { useImportLibraryItem } from '../../hooks/useImportLibraryItem';

export interface ProductChoiceProps {
  /** A product that is added starts in the first category. */
  categories: readonly ProductCategory[];
  selectedProductId?: string | null;
  onSelect: (snapshot: ProductSnapshot) => void;
}

interface EntryChooser {
  chooseEntry: (entry: CatalogueEntry) => Promise<void>;
  /** The library item whose images are being imported. */
  loadingId: string | null;
}

/** Passes a chosen entry's snapshot to `onSelect`. A slow import never replaces a later choice. */
export function useChooseEntry(
  onSelect: ProductChoiceProps['onSelect'],
): EntryChooser {
  const importLibraryItem = useImportLibraryItem();
  const [loadingId, setLoadingId] = useState<string | null>(null);
  const requestCountRef = useRef(0);

  async function chooseEntry(entry: CatalogueEntry): Promise<void> {
    const requestNumber = ++requestCountRef.current;
    setLoadingId(entry.id);
    const snapshot = isProduct(entry)
      ? createProductSnapshot(entry)
      : await importLibraryItem(entry);
    if (requestNumber !== requestCountRef.current) {
      return;
    }
    setLoadingId(null);
    if (snapshot) {
      onSelect(snapshot);
    }
  }

  return { chooseEntry, loadingId };
}
