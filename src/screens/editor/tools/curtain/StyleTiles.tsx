import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURTAIN_THUMBNAILS } from '../../../../assets/curtain-thumbnails';
import {
  setValanceOption,
  VALANCE_OPTIONS,
} from '../../../../domain/curtain/parts';
import {
  CURTAIN_STYLES,
  findHangingOption,
  getRailOption,
  HANGING_OPTIONS,
  listHangingOptions,
  listRailOptions,
  setCurtainStyle,
  setRail,
} from '../../../../domain/curtain/style';
import type { CurtainLayer } from '../../../../domain/records';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ThumbnailTiles } from './ThumbnailTiles';

export function HeadingTiles(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  return (
    <ThumbnailTiles
      testID="curtain-style"
      options={CURTAIN_STYLES}
      thumbnails={CURTAIN_THUMBNAILS.style}
      getLabel={style => t(`pricing.style.${style}`)}
      isSelected={style => style === layer.templateId}
      onSelect={style =>
        updateLayer(current => setCurtainStyle(current, style))
      }
    />
  );
}

export function HangingTiles(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<CurtainLayer>();
  const selectedOption = findHangingOption(layer);
  return (
    <ThumbnailTiles
      testID="curtain-hanging"
      options={listHangingOptions(layer)}
      thumbnails={CURTAIN_THUMBNAILS.hanging}
      getLabel={option => t(`curtain.hanging.${option}`)}
      isSelected={option => option === selectedOption}
      onSelect={option => updateParams(HANGING_OPTIONS[option])}
    />
  );
}

export function RailTiles(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  return (
    <ThumbnailTiles
      testID="curtain-rail"
      options={listRailOptions(layer)}
      thumbnails={CURTAIN_THUMBNAILS.rail}
      getLabel={option => t(`curtain.rail.${option}`)}
      isSelected={option => option === getRailOption(layer)}
      onSelect={option => updateLayer(current => setRail(current, option))}
    />
  );
}

export function ValanceTiles(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  return (
    <ThumbnailTiles
      testID="curtain-valance"
      options={VALANCE_OPTIONS}
      thumbnails={CURTAIN_THUMBNAILS.valance}
      getLabel={option => t(`curtain.valance.${option}`)}
      isSelected={option => option === (layer.params.valance?.style ?? 'none')}
      onSelect={option =>
        updateLayer(current => setValanceOption(current, option))
      }
    />
  );
}
