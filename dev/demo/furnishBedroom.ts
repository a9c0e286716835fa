import { createFurnitureLayer } from '../../src/domain/furniture/furnitureLayer';
import { createRectangleQuad } from '../../src/domain/geometry';
import type {
  CurtainLayer,
  Layer,
  MaskStroke,
  ProductSnapshot,
} from '../../src/domain/records';
import {
  createHardFinishLayer,
  createPanelLayer,
  createWallLayer,
} from '../../src/domain/surface/createSurfaceLayers';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import { placeLayer, type SampleRoom } from './demoPlacement';

// In fractions of the window wall, between its cornice and its skirting.
const WALLPAPER_REGION = { x: 0, y: 0.05, width: 1, height: 0.68 };
const PANEL_REGION = { x: 0, y: 0.73, width: 1, height: 0.215 };
// In fractions of the photo.
const CHAIR_BOUNDS = { x: 0.64, bottom: 0.99, width: 0.36 };
const BED_AND_RUG_OUTLINE = [
  [0, 0.62],
  [0.44, 0.62],
  [0.455, 0.735],
  [0.574, 0.755],
  [0.395, 1],
  [0, 1],
];
const PICTURE_OUTLINE = [
  [0.315, 0.327],
  [0.388, 0.322],
  [0.388, 0.468],
  [0.315, 0.468],
];

function createKeepInFrontStroke(outline: number[][]): MaskStroke {
  return {
    tool: 'polygon',
    radius: 0,
    points: outline.map(([x, y]) => ({ x, y })),
  };
}

/** Surrounds a curtain with wallpaper, panelling, a floor and a chair, from back to front. */
export function furnishBedroom(
  room: SampleRoom,
  curtain: CurtainLayer,
  productsBySlug: Record<string, ProductSnapshot>,
): Layer[] {
  const wall = placeLayer(
    createWallLayer('Window wall'),
    room.wall,
    WALLPAPER_REGION,
  );
  const panel = placeLayer(
    createPanelLayer('Dado panelling'),
    room.wall,
    PANEL_REGION,
  );
  const floor = placeLayer(createHardFinishLayer('floor', 'Floor'), room.floor);
  const chair = createFurnitureLayer(
    productsBySlug['boucle-barrel-chair'],
    buildSchemeData({
      photoWidthPx: room.widthPx,
      photoHeightPx: room.heightPx,
    }),
  );
  const { x, bottom, width } = CHAIR_BOUNDS;
  const height =
    (width * room.widthPx * Number(chair.heightM)) /
    (Number(chair.widthM) * room.heightPx);
  const corners = createRectangleQuad({ x, y: bottom - height, width, height });
  const cutouts = [room.windowOutline];

  return [
    {
      ...wall,
      maskStrokes: [createKeepInFrontStroke(PICTURE_OUTLINE)],
      params: {
        ...wall.params,
        cutouts,
        bands: [
          {
            share: '1',
            productId: productsBySlug['sage-willow-wallpaper'].productId,
          },
        ],
      },
    },
    {
      ...panel,
      params: {
        ...panel.params,
        cutouts,
        trim: 'none',
        center: {
          shape: 'fluted',
          gridSizeM: 0.3,
          productId: productsBySlug['cognac-leather'].productId,
        },
      },
    },
    {
      ...floor,
      maskStrokes: [createKeepInFrontStroke(BED_AND_RUG_OUTLINE)],
      params: {
        ...floor.params,
        layout: 'herringbone',
        pieceWidthM: 0.1,
        pieceLengthM: 0.6,
        productId: productsBySlug['smoked-oak'].productId,
      },
    },
    curtain,
    { ...chair, corners, points: corners },
  ];
}
