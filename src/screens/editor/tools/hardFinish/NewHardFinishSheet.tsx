import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/design-system';
import type { Quad } from '../../../../domain/geometry';
import {
  createHardFinishLayer,
  SURFACE_ORIENTATIONS,
  type SurfaceOrientation,
} from '../../../../domain/surface/createSurfaceLayers';
import type {
  HardFinishKind,
  HardFinishParams,
} from '../../../../domain/surface/defaults';
import { HARD_FINISH_KINDS } from '../../../../domain/surface/hardFinish';
import { placeSurfaceInRoom } from '../../../../domain/surface/placement';
import { useEditor } from '../../context/EditorContext';
import { ScrollRow, ToolSheet } from '../../sheet';
import { PatternTile } from '../surface/PatternTile';
import { createSampleLayer } from '../surface/sampleLayer';
import { TileGuides } from '../surface/TileGuides';

const SAMPLE_SIZE_M = 1.2;
/** A room in one-point perspective, and each of its surfaces. */
const ROOM_GUIDES =
  'M20 26H80V60H20ZM-10 0L20 26M110 0L80 26M-25 100L20 60M125 100L80 60';
const ROOM_CORNERS: Record<SurfaceOrientation, Quad> = {
  wall: [
    { x: 0.2, y: 0.26 },
    { x: 0.8, y: 0.26 },
    { x: 0.8, y: 0.6 },
    { x: 0.2, y: 0.6 },
  ],
  floor: [
    { x: 0.2, y: 0.6 },
    { x: 0.8, y: 0.6 },
    { x: 1.25, y: 1 },
    { x: -0.25, y: 1 },
  ],
  ceiling: [
    { x: -0.1, y: 0 },
    { x: 1.1, y: 0 },
    { x: 0.8, y: 0.26 },
    { x: 0.2, y: 0.26 },
  ],
};
/** Joints at their real width would vanish in a thumbnail. */
const SAMPLE_PARAMS: Record<HardFinishKind, Partial<HardFinishParams>> = {
  floor: {},
  tile: { pieceWidthM: 0.3, pieceLengthM: 0.3, groutWidthM: 0.02 },
  ceiling: {},
  featureWall: { layout: 'straight', pieceWidthM: 0.1 },
};

/** Opens a finish that the scheme already has, which a tile would add a second time. */
function ExistingFinishChips(): ReactElement | null {
  const { t } = useTranslation();
  const { scheme, selectLayer } = useEditor();
  const finishes = scheme.layers.filter(layer =>
    HARD_FINISH_KINDS.some(kind => kind === layer.kind),
  );
  return finishes.length === 0 ? null : (
    <ScrollRow>
      {finishes.map(({ id, name }) => (
        <Chip
          key={id}
          testID={`hard-finish-edit-${id}`}
          icon={Pencil}
          label={t('surface.hardFinish.edit', { name })}
          onPress={() => selectLayer(id)}
        />
      ))}
    </ScrollRow>
  );
}

export function NewHardFinishSheet(): ReactElement {
  const { t } = useTranslation();
  const { scheme, addLayer } = useEditor();
  const createLayer = (kind: HardFinishKind) =>
    createHardFinishLayer(kind, t(`surface.hardFinish.kind.${kind}`));
  return (
    <ToolSheet
      title={t('editor.tools.hardFinish')}
      subtitle={t('surface.hardFinish.chooseKind')}
      accessory={<ExistingFinishChips />}
    >
      <ScrollRow hasTiles>
        {HARD_FINISH_KINDS.map(kind => (
          <PatternTile
            key={kind}
            testID={`hard-finish-kind-${kind}`}
            label={t(`surface.hardFinish.kind.${kind}`)}
            sample={createSampleLayer(
              createLayer(kind),
              SAMPLE_SIZE_M,
              SAMPLE_PARAMS[kind],
              ROOM_CORNERS[SURFACE_ORIENTATIONS[kind]],
            )}
            onPress={() =>
              addLayer(placeSurfaceInRoom(createLayer(kind), scheme))
            }
          >
            <TileGuides path={ROOM_GUIDES} color="border" />
          </PatternTile>
        ))}
      </ScrollRow>
    </ToolSheet>
  );
}
