import { clamp } from '../geometry';
import { getVisibleLayers } from '../layers';
import type { SpaceLines } from '../pricing/priceOrder';
import type { Layer, MediaKey, Scheme, Space } from '../records';
import { getRoomName } from '../schemes/roomName';
import { truncateText } from '../text';
import { TEXT_LIMITS } from '../validation';
import { createSpace } from './createOrder';

/** Room for a pole above the curtain, as a fraction of the photo's height. */
const CROP_MARGIN = 0.05;

/** The quote shows a wide crop of the picture. It starts above the curtains, or else the highest layer. */
function findCropTop(layers: readonly Layer[]): number | null {
  const curtains = layers.filter(layer => layer.kind === 'curtain');
  const points = (curtains.length > 0 ? curtains : layers).flatMap(
    layer => layer.points,
  );
  return points.length > 0
    ? clamp(Math.min(...points.map(({ y }) => y)) - CROP_MARGIN, 0, 1)
    : null;
}

export function createSchemeSpace({
  scheme,
  roomOptions,
  lines,
  imageKey,
}: {
  scheme: Pick<Scheme, 'id' | 'data'>;
  /** The schemes of the same room, deleted ones included. */
  roomOptions: readonly Scheme[];
  lines: SpaceLines;
  /** Null when the picture could not be drawn. */
  imageKey: MediaKey | null;
}): Space {
  const { layers, thumbKey } = scheme.data;
  return {
    ...createSpace(
      truncateText(getRoomName(scheme.data, roomOptions), TEXT_LIMITS.name),
    ),
    ...lines,
    schemeId: scheme.id,
    imageKey: imageKey ?? thumbKey,
    imageCropTop: findCropTop(getVisibleLayers(layers)),
  };
}
