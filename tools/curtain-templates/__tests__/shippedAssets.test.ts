import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { bakeTemplate } from '../bakeTemplate';
import { createCatalog } from '../catalog';
import {
  formatImageIndex,
  formatMetadata,
  getMapName,
  listMapNames,
  MAP_KINDS,
} from '../encoding/assetIndex';
import { sumValues } from '../math/scalar';

const ASSET_DIRECTORY = path.resolve(
  __dirname,
  '../../../src/assets/curtain-templates',
);
/** Floating-point results can differ between processors, and round to the adjacent byte. */
const MAX_CHANGED_BYTE_SHARE = 0.001;

const { metadata, recipes } = createCatalog();
const templateNames = recipes.map(({ template }) => template.name);
const mapPaths = listMapNames(templateNames).map(getMapPath);

function getMapPath(mapName) {
  return path.join(ASSET_DIRECTORY, 'maps', `${mapName}.webp`);
}

function readAssetText(fileName) {
  return readFileSync(path.join(ASSET_DIRECTORY, fileName), 'utf8');
}

it('ships the metadata of the catalog', () => {
  expect(readAssetText('metadata.json')).toBe(formatMetadata(metadata));
});

it('ships the image index of the catalog', () => {
  expect(readAssetText('images.ts')).toBe(formatImageIndex(templateNames));
});

it('ships exactly the maps of the catalog', () => {
  const fileNames = readdirSync(path.join(ASSET_DIRECTORY, 'maps')).filter(
    fileName => fileName.endsWith('.webp'),
  );

  expect(fileNames.sort()).toEqual(
    mapPaths.map(mapPath => path.basename(mapPath)).sort(),
  );
});

it('ships at most 16 MB of maps', () => {
  const byteCount = sumValues(mapPaths.map(mapPath => statSync(mapPath).size));

  expect(byteCount).toBeLessThanOrEqual(16_000_000);
});

it('ships simple lossless WebP files, which cannot hold a colour profile', () => {
  const firstChunkTypes = mapPaths.map(mapPath =>
    readFileSync(mapPath).toString('ascii', 12, 16),
  );

  expect(new Set(firstChunkTypes)).toEqual(new Set(['VP8L']));
});

it('reproduces the shipped maps of a template from its seed', async () => {
  const name = 'pencil_pleat_tie_back_left_0';

  const maps = bakeTemplate(recipes[templateNames.indexOf(name)]);

  for (const kind of MAP_KINDS) {
    const mapPath = getMapPath(getMapName(name, kind));
    const expected = await sharp(mapPath).raw().toBuffer();
    const changedBytes = maps[kind].bytes.filter(
      (byte, index) => byte !== expected[index],
    );
    expect(changedBytes.length / expected.length).toBeLessThan(
      MAX_CHANGED_BYTE_SHARE,
    );
  }
});
