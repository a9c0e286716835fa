import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, SwitchRow, Text } from '../../../../components/design-system';
import type { SurfaceLayer } from '../../../../domain/records';
import type { OldSurface } from '../../../../domain/surface/defaults';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { BrightnessSlider, ParamSlider, ScrollRow } from '../../sheet';

const OLD_SURFACES: OldSurface[] = ['automatic', 'patterned', 'pale'];

export function BlendControls(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<SurfaceLayer>();
  return (
    <>
      <SwitchRow
        testID="surface-blend-switch"
        title={t('surface.blend.switch')}
        value={layer.params.blendPercent > 0}
        onChange={isOn => updateParams({ blendPercent: isOn ? 100 : 0 })}
      />
      <ScrollRow>
        <Text variant="label" color="textSecondary">
          {t('surface.blend.oldSurfaceTitle')}
        </Text>
        {OLD_SURFACES.map(oldSurface => (
          <Chip
            key={oldSurface}
            testID={`old-surface-${oldSurface}`}
            label={t(`surface.blend.oldSurface.${oldSurface}`)}
            isSelected={oldSurface === layer.params.oldSurface}
            onPress={() => updateParams({ oldSurface })}
          />
        ))}
      </ScrollRow>
    </>
  );
}

export function BlendSliders(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ParamSlider<SurfaceLayer>
        testID="surface-blend"
        label={t('surface.blend.amount')}
        param="blendPercent"
        minimum={0}
        maximum={100}
        step={1}
        formatValue={value => t('editor.percent', { value })}
      />
      <BrightnessSlider testID="surface-brightness" />
    </>
  );
}
