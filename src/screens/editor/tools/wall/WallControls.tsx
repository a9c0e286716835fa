import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductStrip } from '../../../../components/products/ProductStrip';
import type { ProductCategory, WallLayer } from '../../../../domain/records';
import { addBand, setBandProduct } from '../../../../domain/surface/wallBands';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { CornersOverlay } from '../surface/AreaOverlays';
import {
  PatternActions,
  PatternOverlay,
  RotationSlider,
} from '../surface/PatternControls';
import { SurfaceControls } from '../surface/SurfaceControls';
import type { SurfaceTab } from '../surface/SurfaceTab';
import { BandChips } from './BandChips';
import { JoinControls } from './JoinControls';
import { JoinHandles } from './JoinHandles';
import { MatchTiles } from './MatchTiles';

export const WALL_CATEGORIES: ProductCategory[] = ['wallpaper', 'wallCloth'];

export function WallControls(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer, updateParams } = useLayerEditor<WallLayer>();
  const { bands } = layer.params;
  const [activeTab, setActiveTab] = useState('paper');
  const [requestedBandIndex, setBandIndex] = useState(0);
  const bandIndex = Math.min(requestedBandIndex, bands.length - 1);

  /** A new band needs a product next, so the sheet shows the products. */
  function startNewBand(bandDirection = layer.params.bandDirection): void {
    updateParams({ bandDirection, bands: addBand(bands) });
    setBandIndex(bands.length);
    setActiveTab('paper');
  }

  const bandControls = {
    accessory: (
      <BandChips
        bandIndex={bandIndex}
        onSelect={setBandIndex}
        onAdd={() => startNewBand()}
      />
    ),
    overlay: (
      <>
        <JoinHandles />
        <CornersOverlay isMovable={false} />
      </>
    ),
  };
  const toolTabs: SurfaceTab[] = [
    {
      ...bandControls,
      value: 'paper',
      label: t('surface.wall.tab.paper'),
      content: (
        <ProductStrip
          testID="wall-products"
          categories={WALL_CATEGORIES}
          selectedProductId={bands[bandIndex].productId}
          onSelect={product =>
            updateLayer(current => setBandProduct(current, bandIndex, product))
          }
        />
      ),
    },
    {
      value: 'pattern',
      label: t('surface.wall.tab.pattern'),
      accessory: <PatternActions />,
      content: <MatchTiles productId={bands[bandIndex].productId} />,
      aside: <RotationSlider />,
      overlay: <PatternOverlay />,
    },
    {
      ...bandControls,
      value: 'join',
      label: t('surface.wall.tab.join'),
      content: (
        <JoinControls bandIndex={bandIndex} onFirstJoin={startNewBand} />
      ),
    },
  ];

  return (
    <SurfaceControls
      toolTabs={toolTabs}
      activeTab={activeTab}
      onTabChange={setActiveTab}
    />
  );
}
