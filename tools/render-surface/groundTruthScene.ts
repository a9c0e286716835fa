import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { array, number, object, string, type InferType } from 'yup';
import type { Quad } from '../../src/domain/geometry';
import type { SurfaceLayer } from '../../src/domain/records';
import { buildProductSnapshot } from '../../src/testing/factories/product';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../src/testing/factories/surfaceLayers';

export const PHOTO_KEY = 'before.png';
export const TEXTURE_KEY = 'texture.png';

const lengthSchema = number().positive().required();
const descriptionSchema = object({
  surface: string()
    .oneOf(['wall', 'floor', 'ceiling'] as const)
    .required(),
  corners: array(object({ x: number().required(), y: number().required() }))
    .length(4)
    .required(),
  widthM: lengthSchema,
  heightM: lengthSchema,
  textureWidthM: lengthSchema,
  textureHeightM: lengthSchema,
});

export interface GroundTruthScene {
  /** At default settings, without a mask. */
  layer: SurfaceLayer;
  photoBytes: Uint8Array;
  textureBytes: Uint8Array;
}

function createLayer(
  description: InferType<typeof descriptionSchema>,
): SurfaceLayer {
  const product = buildProductSnapshot({
    textureKey: TEXTURE_KEY,
    textureWidthM: String(description.textureWidthM),
    textureHeightM: String(description.textureHeightM),
  });
  const fields = {
    corners: description.corners as Quad,
    widthM: String(description.widthM),
    heightM: String(description.heightM),
    productSnapshots: [product],
  };
  if (description.surface === 'wall') {
    return buildWallLayer(fields);
  }
  // The texture of a scene already shows its joints.
  return buildHardFinishLayer({
    ...fields,
    kind: description.surface,
    params: { layout: 'continuous' },
  });
}

export async function readGroundTruthScene(
  sceneDirectory: string,
): Promise<GroundTruthScene> {
  const json = await readFile(path.join(sceneDirectory, 'scene.json'), 'utf8');
  return {
    layer: createLayer(descriptionSchema.validateSync(JSON.parse(json))),
    photoBytes: await readFile(path.join(sceneDirectory, PHOTO_KEY)),
    textureBytes: await readFile(path.join(sceneDirectory, TEXTURE_KEY)),
  };
}

/** Returns the directories of the path-traced scenes that the benchmarks score. */
export function listSceneDirectories(): string[] {
  const rootDirectory = path.join(__dirname, 'ground-truth');
  return readdirSync(rootDirectory).map(name => path.join(rootDirectory, name));
}
