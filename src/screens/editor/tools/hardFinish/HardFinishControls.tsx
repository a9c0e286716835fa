import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductStrip } from '../../../../components/products/ProductStrip';
import { isHorizontalSurface } from '../../../../domain/layers';
import type { HardFinishLayer } from '../../../../domain/records';
import {
  HARD_FINISH_CATEGORIES,
  setHardFinishProduct,
} from '../../../../domain/surface/hardFinish';
import { useLayerEditor } from '../../context/LayerEditorContext';
import {
  PatternActions,
  PatternOverlay,
  RotationSlider,
} from '../surface/PatternControls';
import { SurfaceControls } from '../surface/SurfaceControls';
import type { SurfaceTab } from '../surface/SurfaceTab';
import { ExtentChips } from './ExtentChips';
import { GroutControls } from './GroutControls';
import { LayoutTiles } from './LayoutTiles';
import { PieceSizeChips, PieceSizeFields } from './PieceSizeControls';

export function HardFinishControls(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<HardFinishLayer>();
  const { layout, productId } = layer.params;
  const [activeTab, setActiveTab] = useState('finish');
  const isTile = layer.kind === 'tile';

  const toolTabs: SurfaceTab[] = [
    {
      value: 'finish',
      label: t('surface.hardFinish.tab.finish'),
      accessory: isHorizontalSurface(layer) && <ExtentChips />,
      content: (
        <ProductStrip
          testID="hard-finish-products"
          categories={HARD_FINISH_CATEGORIES[layer.kind]}
          selectedProductId={productId}
          onSelect={product =>
            updateLayer(current => setHardFinishProduct(current, product))
          }
        />
      ),
    },
    {
      value: 'layout',
      label: t('surface.hardFinish.tab.layout'),
      accessory: <PatternActions />,
      content: <LayoutTiles />,
      aside: <RotationSlider />,
      overlay: <PatternOverlay />,
    },
  ];
  if (layout !== 'continuous') {
    toolTabs.push({
      value: 'pieces',
      label: t(`surface.hardFinish.tab.${isTile ? 'tiles' : 'boards'}`),
      content: (
        <>
          <PieceSizeChips />
          <PieceSizeFields />
        </>
      ),
      aside: isTile && <GroutControls />,
    });
  }

  return (
    <SurfaceControls
      toolTabs={toolTabs}
      activeTab={activeTab}
      onTabChange={setActiveTab}
      styleName={t(`surface.hardFinish.layout.${layout}`)}
    />
  );
}
