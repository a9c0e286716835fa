import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HardFinishLayer } from '../../../../domain/records';
import {
  HARD_FINISH_LAYOUTS,
  setHardFinishLayout,
} from '../../../../domain/surface/hardFinish';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';
import { PatternTile } from '../surface/PatternTile';
import { createSampleLayer } from '../surface/sampleLayer';

// Small pieces in a small sample make the joints wide enough to see.
const SAMPLE_SIZE_M = 0.3;
const SAMPLE_TILE = { pieceWidthM: 0.1, pieceLengthM: 0.1, groutWidthM: 0.005 };
const SAMPLE_BOARD = { pieceWidthM: 0.05, pieceLengthM: 0.16 };

export function LayoutTiles(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<HardFinishLayer>();
  const sample = createSampleLayer(
    layer,
    SAMPLE_SIZE_M,
    layer.kind === 'tile' ? SAMPLE_TILE : SAMPLE_BOARD,
  );
  return (
    <ScrollRow hasTiles>
      {HARD_FINISH_LAYOUTS[layer.kind].map(layout => (
        <PatternTile
          key={layout}
          testID={`hard-finish-layout-${layout}`}
          label={t(`surface.hardFinish.layout.${layout}`)}
          sample={setHardFinishLayout(sample, layout)}
          isSelected={layout === layer.params.layout}
          onPress={() =>
            updateLayer(current => setHardFinishLayout(current, layout))
          }
        />
      ))}
    </ScrollRow>
  );
}
