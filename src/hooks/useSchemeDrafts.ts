import type { SchemeDraft } from '../services/storage/DraftStore';
import { useStoreSelector } from './useStoreSelector';

/** Most recently saved first. */
export function useSchemeDrafts(): SchemeDraft[] {
  return useStoreSelector(({ draftStore }) => draftStore.getDrafts());
}
