import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductStrip } from '../../../../components/products/ProductStrip';
import type { PanelLayer, ProductCategory } from '../../../../domain/records';
import {
  getPanelRegion,
  setPanelFinish,
  setSurroundLayout,
  type PanelRegionName,
  type SurroundLayout,
} from '../../../../domain/surface/panelLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { SurfaceControls } from '../surface/SurfaceControls';
import type { SurfaceTab } from '../surface/SurfaceTab';
import { RegionChips } from './RegionChips';
import { RegionSliders } from './RegionSliders';
import { ShapeTiles } from './ShapeTiles';
import { ConstructionChips, TrimTiles } from './StyleControls';

export const PANEL_CATEGORIES: ProductCategory[] = ['panelFinish'];

export function PanelControls(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<PanelLayer>();
  const { center, surround } = layer.params;
  const [activeTab, setActiveTab] = useState('shape');
  const [requestedRegionName, setRegionName] =
    useState<PanelRegionName>('center');
  const regionName = surround ? requestedRegionName : 'center';

  function selectSurround(layout: SurroundLayout): void {
    updateLayer(current => setSurroundLayout(current, layout));
    setRegionName('surround');
  }

  const regionChips = (
    <RegionChips
      regionName={regionName}
      onSelectCenter={() => setRegionName('center')}
      onSelectSurround={selectSurround}
    />
  );
  const toolTabs: SurfaceTab[] = [
    {
      value: 'shape',
      label: t('surface.panel.tab.shape'),
      accessory: regionChips,
      content: (
        <ShapeTiles
          regionName={regionName}
          onCombine={() => selectSurround('sides')}
        />
      ),
      aside: <RegionSliders regionName={regionName} />,
    },
    {
      value: 'finish',
      label: t('surface.panel.tab.finish'),
      accessory: regionChips,
      content: (
        <ProductStrip
          testID="panel-products"
          addLabel={t('surface.panel.photoFinish')}
          categories={PANEL_CATEGORIES}
          selectedProductId={getPanelRegion(layer, regionName).productId}
          onSelect={product =>
            updateLayer(current => setPanelFinish(current, regionName, product))
          }
        />
      ),
    },
    {
      value: 'style',
      label: t('surface.panel.tab.style'),
      accessory: <ConstructionChips />,
      content: <TrimTiles />,
    },
  ];

  return (
    <SurfaceControls
      toolTabs={toolTabs}
      activeTab={activeTab}
      onTabChange={setActiveTab}
      styleName={
        surround
          ? t('surface.panel.combined')
          : t(`surface.panel.shape.${center.shape}`)
      }
    />
  );
}
