import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanelLayer } from '../../../../domain/records';
import type { PanelShape } from '../../../../domain/surface/defaults';
import {
  getPanelRegion,
  PANEL_SHAPES,
  updatePanelRegion,
  type PanelRegionName,
} from '../../../../domain/surface/panelLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';
import { PatternTile } from '../surface/PatternTile';
import { createPanelSample } from './panelSample';

const SHAPES = Object.keys(PANEL_SHAPES) as PanelShape[];
const SAMPLE_SURROUND = {
  layout: 'sides',
  shape: 'fluted',
  gridSizeM: 0.14,
  widthM: 0.14,
} as const;

interface ShapeTilesProps {
  regionName: PanelRegionName;
  onCombine: () => void;
}

export function ShapeTiles({
  regionName,
  onCombine,
}: ShapeTilesProps): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<PanelLayer>();
  const region = getPanelRegion(layer, regionName);
  return (
    <ScrollRow hasTiles>
      {SHAPES.map(shape => (
        <PatternTile
          key={shape}
          testID={`panel-shape-${shape}`}
          label={t(`surface.panel.shape.${shape}`)}
          sample={createPanelSample(layer, { ...region, shape })}
          isSelected={shape === region.shape}
          onPress={() =>
            updateLayer(current =>
              updatePanelRegion(current, regionName, { shape }),
            )
          }
        />
      ))}
      {!layer.params.surround && (
        <PatternTile
          testID="panel-shape-combined"
          label={t('surface.panel.combined')}
          sample={createPanelSample(layer, region, {
            surround: { ...SAMPLE_SURROUND, productId: region.productId },
          })}
          onPress={onCombine}
        />
      )}
    </ScrollRow>
  );
}
