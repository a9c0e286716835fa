import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURTAIN_THUMBNAILS } from '../../../../assets/curtain-thumbnails';
import { useToast } from '../../../../components/design-system';
import { ProductStrip } from '../../../../components/products/ProductStrip';
import {
  applyJoinPreset,
  findJoinPreset,
  JOIN_PRESETS,
} from '../../../../domain/curtain/joinPresets';
import {
  getBandProductId,
  getJoinedProductIds,
  listBandIds,
  setBandFabric,
  type BandId,
} from '../../../../domain/curtain/joins';
import type {
  CurtainLayer,
  ProductCategory,
  ProductSnapshot,
} from '../../../../domain/records';
import { useLayout } from '../../../../hooks/useLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { BandChips } from './BandChips';
import { BandHeightSlider, BandWidthSlider } from './CurtainSliders';
import type { CurtainTab } from './CurtainTab';
import { JoinHandles } from './JoinHandles';
import { ThumbnailTiles } from './ThumbnailTiles';
import { useContrastEdit } from './useContrastEdit';

const BAND_CATEGORIES: ProductCategory[] = ['curtainFabric'];

function renderBandSlider(bandId: BandId | undefined): ReactNode {
  if (bandId === undefined) {
    return undefined;
  }
  return bandId === 'horizontal' ? (
    <BandHeightSlider />
  ) : (
    <BandWidthSlider bandIndex={bandId} />
  );
}

export function useJoinTab(): CurtainTab {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { isTablet } = useLayout();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  const applyContrastEdit = useContrastEdit();
  const [selectedBandId, setSelectedBandId] = useState<BandId | null>(null);
  const bandIds = listBandIds(layer.params);
  // Undo can remove the selected band.
  const bandId = bandIds.find(id => id === selectedBandId) ?? null;
  const hasJoinedFabric = getJoinedProductIds(layer.params).length > 0;
  const commonParts: Omit<CurtainTab, 'content'> = {
    chips: <BandChips selectedBandId={bandId} onSelect={setSelectedBandId} />,
    handles: bandIds.length > 0 ? <JoinHandles /> : undefined,
    estimateRole: hasJoinedFabric ? 'join' : 'main',
  };

  function selectFabric(id: BandId, product: ProductSnapshot): void {
    if (setBandFabric(layer, id, product.productId)) {
      updateLayer(
        current => setBandFabric(current, id, product.productId) ?? current,
        [product],
      );
    } else {
      showToast({ message: t('curtain.join.fabricLimit'), isError: true });
    }
  }

  if (bandId !== null) {
    return {
      ...commonParts,
      content: (
        <ProductStrip
          key={bandId}
          testID="curtain-band-fabrics"
          categories={BAND_CATEGORIES}
          selectedProductId={getBandProductId(layer.params, bandId)}
          onSelect={product => selectFabric(bandId, product)}
        />
      ),
      slider: isTablet ? renderBandSlider(bandId) : undefined,
    };
  }
  return {
    ...commonParts,
    content: (
      <ThumbnailTiles
        testID="curtain-join"
        options={JOIN_PRESETS}
        thumbnails={CURTAIN_THUMBNAILS.join}
        getLabel={preset => t(`curtain.joinPreset.${preset}`)}
        isSelected={preset => preset === findJoinPreset(layer.params)}
        onSelect={preset =>
          applyContrastEdit((current, productId) =>
            applyJoinPreset(current, preset, productId),
          )
        }
      />
    ),
    slider: renderBandSlider(bandIds[0]),
  };
}
