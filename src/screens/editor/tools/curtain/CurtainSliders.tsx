import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getBandHeightRange,
  getBandWidthRange,
  resizeHorizontalBand,
  resizeVerticalBand,
} from '../../../../domain/curtain/joins';
import { MAX_ARCH_RISE_SHARE } from '../../../../domain/curtain/outline';
import { updatePart } from '../../../../domain/curtain/parts';
import { setCurtainParams } from '../../../../domain/curtain/style';
import type { CurtainLayer } from '../../../../domain/records';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { LiveSlider } from '../../sheet';

function formatPercent(t: TFunction, share: number): string {
  return t('curtain.percent', { value: Math.round(share * 100) });
}

export function OpeningSlider(): ReactElement {
  const { t } = useTranslation();
  const isBlind = useLayerEditor<CurtainLayer>().layer.templateId === 'roman';
  return (
    <LiveSlider<CurtainLayer>
      testID="curtain-opening"
      label={t(isBlind ? 'curtain.slider.raise' : 'curtain.slider.open')}
      minimum={0}
      maximum={1}
      step={0.01}
      formatValue={opening => formatPercent(t, opening)}
      getValue={layer => layer.params.opening}
      setValue={(layer, opening) => {
        'worklet';
        return setCurtainParams(layer, { opening });
      }}
    />
  );
}

export function FullnessSlider(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <LiveSlider<CurtainLayer>
      testID="curtain-fullness"
      label={t('curtain.slider.fullness')}
      minimum={1}
      maximum={3}
      step={0.05}
      formatValue={fullness =>
        t('curtain.times', { value: formatNumber(fullness.toFixed(2), 1) })
      }
      getValue={layer => Number(layer.params.fullness)}
      setValue={(layer, fullness) => {
        'worklet';
        return setCurtainParams(layer, { fullness: fullness.toFixed(2) });
      }}
    />
  );
}

export function BrightnessSlider(): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveSlider<CurtainLayer>
      testID="curtain-brightness"
      label={t('curtain.slider.brightness')}
      minimum={0.4}
      maximum={1.8}
      step={0.02}
      formatValue={brightness => formatPercent(t, brightness)}
      getValue={layer => layer.params.brightness}
      setValue={(layer, brightness) => {
        'worklet';
        return setCurtainParams(layer, { brightness });
      }}
    />
  );
}

export function ValanceDepthSlider(): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  return (
    <LiveSlider<CurtainLayer>
      testID="curtain-valance-depth"
      label={t('curtain.slider.valanceDepth')}
      minimum={0.15}
      maximum={0.7}
      step={0.01}
      formatValue={depthM => formatMetres(depthM.toFixed(2))}
      getValue={layer => Number(layer.params.valance?.depthM)}
      setValue={(layer, depthM) => {
        'worklet';
        return updatePart(layer, 'valance', { depthM: depthM.toFixed(2) });
      }}
    />
  );
}

export function ArchRiseSlider(): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  const dropM = Number(useLayerEditor().layer.heightM);
  return (
    <LiveSlider<CurtainLayer>
      testID="curtain-arch-rise"
      label={t('curtain.slider.archRise')}
      minimum={0}
      maximum={MAX_ARCH_RISE_SHARE}
      step={0.005}
      formatValue={share => formatMetres((share * dropM).toFixed(2))}
      getValue={layer => layer.params.archRiseShare}
      setValue={(layer, archRiseShare) => {
        'worklet';
        return setCurtainParams(layer, { archRiseShare, isIrregular: true });
      }}
    />
  );
}

export function BandWidthSlider({
  bandIndex,
}: {
  bandIndex: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { params } = useLayerEditor<CurtainLayer>().layer;
  const widthRange = getBandWidthRange(params, bandIndex);
  if (widthRange.maximum <= widthRange.minimum) {
    return null;
  }
  return (
    <LiveSlider<CurtainLayer>
      testID="curtain-band-width"
      label={t('curtain.slider.bandWidth')}
      {...widthRange}
      step={0.01}
      formatValue={share => formatPercent(t, share)}
      getValue={layer =>
        Number(layer.params.verticalBands[bandIndex].widthShare)
      }
      setValue={(layer, share) => {
        'worklet';
        return resizeVerticalBand(layer, bandIndex, share);
      }}
    />
  );
}

export function BandHeightSlider(): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  const heightRange = getBandHeightRange(useLayerEditor<CurtainLayer>().layer);
  return (
    <LiveSlider<CurtainLayer>
      testID="curtain-band-height"
      label={t('curtain.slider.bandHeight')}
      {...heightRange}
      step={0.01}
      formatValue={heightM => formatMetres(heightM.toFixed(2))}
      getValue={layer => Number(layer.params.horizontalBand?.heightM)}
      setValue={resizeHorizontalBand}
    />
  );
}
