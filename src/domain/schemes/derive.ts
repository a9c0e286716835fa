import { v4 as createUuid } from 'uuid';
import { mapQuad } from '../geometry';
import type { Layer, MediaKey, SchemeData } from '../records';
import { truncateText } from '../text';
import { TEXT_LIMITS } from '../validation';

export interface RoomPhoto {
  key: MediaKey;
  widthPx: number;
  heightPx: number;
}

interface NewSchemeInput {
  name: string;
  photo: RoomPhoto;
  customerId?: string;
  createdAt: string;
}

export function createSchemeData({
  name,
  photo,
  customerId,
  createdAt,
}: NewSchemeInput): SchemeData {
  return {
    name,
    customerId: customerId ?? null,
    createdAt,
    photoKey: photo.key,
    photoWidthPx: photo.widthPx,
    photoHeightPx: photo.heightPx,
    layers: [],
  };
}

/** Layers keep their ids, which identify the same window or wall across a room's options. */
export function deriveSchemeData({
  parentId,
  data,
  name,
  createdAt,
}: {
  parentId: string;
  data: SchemeData;
  name: string;
  createdAt: string;
}): SchemeData {
  return { ...data, name, createdAt, parentSchemeId: parentId };
}

/** Returns "Living room 2", or the next number that no option uses. */
export function createOptionName(
  name: string,
  existingNames: readonly string[],
): string {
  const nameWithoutNumber = name.replace(/ \d+$/, '');
  const baseName = existingNames.includes(nameWithoutNumber)
    ? nameWithoutNumber
    : name;
  for (let number = 2; ; number += 1) {
    const suffix = ` ${number}`;
    const candidate =
      truncateText(baseName, TEXT_LIMITS.name - suffix.length) + suffix;
    if (!existingNames.includes(candidate)) {
      return candidate;
    }
  }
}

/** Removes what belongs to the old room: its measurements, outline, cut-outs and mask. */
function detachFromRoom<L extends Layer>(layer: L): L {
  return {
    ...layer,
    id: createUuid(),
    points: [...layer.corners],
    isWidthMeasured: false,
    isHeightMeasured: false,
    isLocked: false,
    maskKey: null,
    maskStrokes: [],
    params: {
      ...layer.params,
      ...(layer.kind === 'curtain' && { isIrregular: false, archRiseShare: 0 }),
      ...('cutouts' in layer.params && { cutouts: [] }),
    },
  };
}

/** Fits the old photo's frame inside the new one, so that no layer is stretched. */
function fitToPhoto<L extends Layer>(
  layer: L,
  source: SchemeData,
  photo: RoomPhoto,
): L {
  const aspectChange =
    source.photoWidthPx /
    source.photoHeightPx /
    (photo.widthPx / photo.heightPx);
  const corners = mapQuad(layer.corners, ({ x, y }) => ({
    x: 0.5 + (x - 0.5) * Math.min(1, aspectChange),
    y: 0.5 + (y - 0.5) * Math.min(1, 1 / aspectChange),
  }));
  return { ...layer, corners };
}

/** Carries a scheme's styles and products to another photo. */
export function reuseSchemeData({
  parentId,
  source,
  ...input
}: NewSchemeInput & { parentId: string; source: SchemeData }): SchemeData {
  return {
    ...createSchemeData(input),
    parentSchemeId: parentId,
    layers: source.layers.map(layer =>
      detachFromRoom(fitToPhoto(layer, source, input.photo)),
    ),
  };
}
