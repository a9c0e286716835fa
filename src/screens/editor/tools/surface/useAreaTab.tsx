import isDeepEqual from 'fast-deep-equal';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Text } from '../../../../components/design-system';
import type { SurfaceLayer } from '../../../../domain/records';
import {
  addCutout,
  MAX_CUTOUT_COUNT,
  removeCutout,
} from '../../../../domain/surface/cutouts';
import { useLayout } from '../../../../hooks/useLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { LayerOptions, ScrollRow, SizeFields } from '../../sheet';
import { CornersOverlay, CutoutOverlay, OutlineOverlay } from './AreaOverlays';
import type { SurfaceTab } from './SurfaceTab';

/** A number is the index of a cut-out. */
type AreaTarget = 'corners' | 'outline' | number;

interface AreaChipsProps {
  target: AreaTarget;
  onChange: (target: AreaTarget) => void;
}

function AreaChips({ target, onChange }: AreaChipsProps): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<SurfaceLayer>();
  const { cutouts } = layer.params;
  const targets: AreaTarget[] = ['corners', 'outline', ...cutouts.keys()];
  return (
    <ScrollRow>
      {targets.map(value => (
        <Chip
          key={value}
          testID={`area-target-${value}`}
          label={
            typeof value === 'number'
              ? t('surface.area.cutout', { number: value + 1 })
              : t(`surface.area.${value}`)
          }
          isSelected={value === target}
          onPress={() => onChange(value)}
        />
      ))}
      {cutouts.length < MAX_CUTOUT_COUNT && (
        <Chip
          testID="area-add-cutout"
          icon={Plus}
          label={t('surface.area.addCutout')}
          onPress={() => {
            updateLayer(addCutout);
            onChange(cutouts.length);
          }}
        />
      )}
    </ScrollRow>
  );
}

function OutlineContent(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<SurfaceLayer>();
  return (
    <>
      <Text color="textSecondary">{t('surface.area.outlineHint')}</Text>
      <ScrollRow>
        <Chip
          testID="area-reset-outline"
          icon={Undo2}
          label={t('surface.area.resetOutline')}
          isDisabled={isDeepEqual(layer.points, layer.corners)}
          onPress={() =>
            updateLayer(current => ({ ...current, points: current.corners }))
          }
        />
      </ScrollRow>
    </>
  );
}

function CutoutContent({ cutoutIndex }: { cutoutIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { updateLayer } = useLayerEditor<SurfaceLayer>();
  return (
    <>
      <Text color="textSecondary">{t('surface.area.cutoutHint')}</Text>
      <ScrollRow>
        <Chip
          testID="area-remove-cutout"
          icon={Trash}
          label={t('surface.area.removeCutout')}
          onPress={() =>
            updateLayer(current => removeCutout(current, cutoutIndex))
          }
        />
      </ScrollRow>
    </>
  );
}

/** The tab that edits the plane and its size, the outline, or one cut-out. */
export function useAreaTab(): SurfaceTab {
  const { t } = useTranslation();
  const { isTablet, isNarrow } = useLayout();
  const { cutouts } = useLayerEditor<SurfaceLayer>().layer.params;
  const [requestedTarget, setTarget] = useState<AreaTarget>('corners');
  const isRemoved =
    typeof requestedTarget === 'number' && requestedTarget >= cutouts.length;
  const target = isRemoved ? 'corners' : requestedTarget;
  const tab = {
    value: 'area',
    label: t('surface.area.tab'),
    accessory: <AreaChips target={target} onChange={setTarget} />,
  };

  switch (target) {
    case 'corners':
      return {
        ...tab,
        content: <SizeFields />,
        aside: <LayerOptions isCompact={!isTablet && !isNarrow} />,
        overlay: <CornersOverlay isMovable />,
      };
    case 'outline':
      return {
        ...tab,
        content: <OutlineContent />,
        overlay: <OutlineOverlay />,
      };
    default:
      return {
        ...tab,
        content: <CutoutContent cutoutIndex={target} />,
        overlay: <CutoutOverlay key={target} cutoutIndex={target} />,
      };
  }
}
