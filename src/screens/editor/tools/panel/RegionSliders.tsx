import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanelLayer } from '../../../../domain/records';
import {
  getMaxSurroundWidthM,
  getPanelRegion,
  updatePanelRegion,
  type PanelRegionName,
} from '../../../../domain/surface/panelLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { LiveSlider } from '../../sheet';

export function RegionSliders({
  regionName,
}: {
  regionName: PanelRegionName;
}): ReactElement {
  const { t } = useTranslation();
  const { layer } = useLayerEditor<PanelLayer>();
  const { surround } = layer.params;
  const formatCentimetres = (value: number) =>
    t('surface.centimetres', { value });
  const maxWidthCm = surround
    ? Math.round(100 * getMaxSurroundWidthM(layer, surround.layout))
    : 0;
  return (
    <>
      <LiveSlider<PanelLayer>
        testID="panel-grid-size"
        label={t('surface.panel.gridSize')}
        minimum={10}
        maximum={100}
        step={1}
        formatValue={formatCentimetres}
        getValue={current =>
          Math.round(100 * getPanelRegion(current, regionName).gridSizeM)
        }
        setValue={(current, sizeCm) => {
          'worklet';
          return updatePanelRegion(current, regionName, {
            gridSizeM: sizeCm / 100,
          });
        }}
      />
      {surround && regionName === 'surround' && (
        <LiveSlider<PanelLayer>
          testID="panel-surround-width"
          label={t('surface.panel.surroundWidth')}
          minimum={2}
          maximum={maxWidthCm}
          step={1}
          formatValue={formatCentimetres}
          getValue={() =>
            Math.min(Math.round(100 * surround.widthM), maxWidthCm)
          }
          setValue={(current, widthCm) => {
            'worklet';
            return updatePanelRegion(current, 'surround', {
              widthM: widthCm / 100,
            });
          }}
        />
      )}
    </>
  );
}
