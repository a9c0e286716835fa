import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURTAIN_THUMBNAILS } from '../../../../assets/curtain-thumbnails';
import { useToast } from '../../../../components/design-system';
import {
  applyLook,
  findLook,
  listLookSlugs,
  LOOK_IDS,
  type LookId,
} from '../../../../domain/curtain/looks';
import type { CurtainLayer } from '../../../../domain/records';
import { useLibraryItems } from '../../../../hooks/useLibraryItems';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ThumbnailTiles } from './ThumbnailTiles';
import { useImportLibraryFabrics } from './useImportLibraryFabrics';

export function LookTiles(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  const importLibraryFabrics = useImportLibraryFabrics();
  const currentLookId = findLook(layer, useLibraryItems());
  const [loadingLookId, setLoadingLookId] = useState<LookId | null>(null);

  async function selectLook(lookId: LookId): Promise<void> {
    setLoadingLookId(lookId);
    const productsBySlug = await importLibraryFabrics(listLookSlugs(lookId));
    setLoadingLookId(null);
    if (!productsBySlug) {
      showToast({ message: t('curtain.lookUnavailable'), isError: true });
      return;
    }
    updateLayer(
      current => applyLook(current, lookId, productsBySlug),
      Object.values(productsBySlug),
    );
  }

  return (
    <ThumbnailTiles
      testID="curtain-look"
      options={LOOK_IDS}
      thumbnails={CURTAIN_THUMBNAILS.look}
      getLabel={lookId => t(`curtain.look.${lookId}`)}
      isSelected={lookId => lookId === (loadingLookId ?? currentLookId)}
      isDisabled={lookId => loadingLookId !== null && lookId !== loadingLookId}
      onSelect={selectLook}
    />
  );
}
