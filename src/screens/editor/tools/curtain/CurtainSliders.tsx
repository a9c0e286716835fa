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
import { LiveSlider, ParamSlider } from '../../sheet';

export function OpeningSlider(): ReactElement {
  const { t } = useTranslation();
  const isBlind = useLayerEditor<CurtainLayer>().layer.templateId === 'roman';
  return (
    <ParamSlider<CurtainLayer>
      testID="curtain-opening"
      label={t(isBlind ? 'curtain.slider.raise' : 'curtain.slider.open')}
      param="opening"
      scale={100}
      minimum={0}
      maximum={100}
      step={1}
      formatValue={value => t('editor.percent', { value })}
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
      formatValue={share =>
        t('editor.percent', { value: Math.round(100 * share) })
      }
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
