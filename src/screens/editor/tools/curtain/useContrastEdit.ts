import { getJoinedProductIds } from '../../../../domain/curtain/joins';
import { findSnapshot } from '../../../../domain/layers';
import type { CurtainLayer, ProductSnapshot } from '../../../../domain/records';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { useImportLibraryFabrics } from './useImportLibraryFabrics';

/** The second serves when the first is the main fabric. */
const CONTRAST_SLUGS = ['charcoal-linen', 'ivory-linen'];

type ContrastEdit = (
  layer: CurtainLayer,
  contrastProductId: string | null,
) => CurtainLayer;

/**
 * Returns a function that applies an edit which adds bands. So that they show at once, the edit
 * receives the fabric that is already joined, or else one from the public library.
 */
export function useContrastEdit(): (edit: ContrastEdit) => Promise<void> {
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  const importLibraryFabrics = useImportLibraryFabrics();

  async function findContrastFabric(): Promise<ProductSnapshot | undefined> {
    const [joinedProductId] = getJoinedProductIds(layer.params);
    if (joinedProductId) {
      return findSnapshot(layer, joinedProductId);
    }
    const productsBySlug = await importLibraryFabrics(CONTRAST_SLUGS);
    return Object.values(productsBySlug ?? {}).find(
      ({ productId }) => productId !== layer.params.main.productId,
    );
  }

  return async edit => {
    const contrast = await findContrastFabric();
    updateLayer(
      current => edit(current, contrast?.productId ?? null),
      contrast && [contrast],
    );
  };
}
