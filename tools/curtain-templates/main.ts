/** Rebuilds src/assets/curtain-templates. Arguments select templates by name prefix. */
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bakeTemplate } from './bakeTemplate';
import { createCatalog } from './catalog';
import { createCreaseMap } from './creaseMap';
import {
  CREASE_MAP_NAME,
  formatImageIndex,
  formatMetadata,
  getMapName,
  listMapNames,
  MAP_KINDS,
} from './encoding/assetIndex';
import { encodeWebp, type RgbImage } from './encoding/rgbImage';
import type { Recipe } from './recipe';
import { selectNames } from './selectNames';

const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  '../../src/assets/curtain-templates',
);
const MAP_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'maps');

async function writeMap(mapName: string, image: RgbImage): Promise<void> {
  await writeFile(
    path.join(MAP_DIRECTORY, `${mapName}.webp`),
    await encodeWebp(image),
  );
}

async function writeTemplateMaps(recipe: Recipe): Promise<void> {
  const maps = bakeTemplate(recipe);
  await Promise.all(
    MAP_KINDS.map(kind =>
      writeMap(getMapName(recipe.template.name, kind), maps[kind]),
    ),
  );
}

async function removeObsoleteMaps(templateNames: string[]): Promise<void> {
  const mapNames = listMapNames(templateNames);
  for (const fileName of await readdir(MAP_DIRECTORY)) {
    const { name, ext } = path.parse(fileName);
    if (ext === '.webp' && !mapNames.includes(name)) {
      await rm(path.join(MAP_DIRECTORY, fileName));
    }
  }
}

async function main(): Promise<void> {
  const { metadata, recipes } = createCatalog();
  const templateNames = recipes.map(({ template }) => template.name);
  const selectedNames = selectNames(
    [...templateNames, CREASE_MAP_NAME],
    process.argv.slice(2),
  );

  await mkdir(MAP_DIRECTORY, { recursive: true });
  for (const recipe of recipes) {
    if (selectedNames.includes(recipe.template.name)) {
      console.log(recipe.template.name);
      await writeTemplateMaps(recipe);
    }
  }
  if (selectedNames.includes(CREASE_MAP_NAME)) {
    console.log(CREASE_MAP_NAME);
    await writeMap(CREASE_MAP_NAME, createCreaseMap());
  }

  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
    formatMetadata(metadata),
  );
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'images.ts'),
    formatImageIndex(templateNames),
  );
  await removeObsoleteMaps(templateNames);
}

main();
