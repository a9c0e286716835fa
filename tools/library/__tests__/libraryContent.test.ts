import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

type ManifestItem = {
  id: string;
  slug: string;
  category: string;
  unit: string;
  rollWidthM?: string;
  rollLengthM?: string;
  textureWidthM: string;
  textureHeightM: string;
  imageFile: string;
  textureFile: string;
};

const CONTENT_DIRECTORY = join(__dirname, '../../../server/library-content');
const CUTOUT_CATEGORIES = ['furniture', 'accessory'];
const ROLL_CATEGORIES = ['curtainFabric', 'sheer', 'wallpaper', 'wallCloth'];
const UNITS_BY_CATEGORY = {
  curtainFabric: ['m'],
  sheer: ['m'],
  wallpaper: ['roll'],
  wallCloth: ['m', 'm2'],
  panelFinish: ['m2'],
  flooring: ['m2'],
  tile: ['m2'],
  ceiling: ['m2'],
  featureWall: ['m2'],
  furniture: ['piece'],
  accessory: ['piece'],
};
const MAX_SEAM_RATIO = 1.15;

const items: ManifestItem[] = JSON.parse(
  readFileSync(join(CONTENT_DIRECTORY, 'manifest.json'), 'utf8'),
).items;
const cutouts = items.filter(item => CUTOUT_CATEGORIES.includes(item.category));
const materials = items.filter(item => !cutouts.includes(item));
const storedFiles = ['images', 'textures'].flatMap(directory =>
  readdirSync(join(CONTENT_DIRECTORY, directory)).map(
    name => `${directory}/${name}`,
  ),
);

function openImage(file: string) {
  return sharp(join(CONTENT_DIRECTORY, file));
}

/** Divides the step across a square tile's edge by the largest step between interior lines. */
async function measureSeamRatio(tile: ReturnType<typeof sharp>) {
  const { data, info } = await tile
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = info.width;

  function measureAxis(lineStride: number, pixelStride: number) {
    const steps = Array.from({ length: size }, (_, lineIndex) => {
      const start = lineIndex * lineStride;
      const previousStart = ((lineIndex + size - 1) % size) * lineStride;
      let squaredSum = 0;
      for (let offset = 0; offset < size * pixelStride; offset += pixelStride) {
        const difference = data[start + offset] - data[previousStart + offset];
        squaredSum += difference * difference;
      }
      return Math.sqrt(squaredSum);
    });
    const [edgeStep, ...interiorSteps] = steps;
    return edgeStep / Math.max(...interiorSteps);
  }

  return Math.max(measureAxis(size, 1), measureAxis(1, size));
}

async function measureBorderAlpha(file: string) {
  const { data, info } = await openImage(file)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const sides = Array.from({ length: height }, (_, rowIndex) => [
    data[rowIndex * width],
    data[(rowIndex + 1) * width - 1],
  ]);
  return Math.max(
    ...data.subarray(0, width),
    ...data.subarray(-width),
    ...sides.flat(),
  );
}

describe('library manifest', () => {
  it('lists at least 80 items', () => {
    expect(items.length).toBeGreaterThanOrEqual(80);
  });

  it('lists at least 20 cut-outs', () => {
    expect(cutouts.length).toBeGreaterThanOrEqual(20);
  });

  it('gives each item its own id', () => {
    expect(new Set(items.map(item => item.id)).size).toBe(items.length);
  });

  it.each(Object.entries(UNITS_BY_CATEGORY))(
    'sells %s items per %j',
    (category, expectedUnits) => {
      const units = items
        .filter(item => item.category === category)
        .map(item => item.unit);

      expect(new Set(units)).toEqual(new Set(expectedUnits));
    },
  );

  it('gives a roll width to every item cut from a roll', () => {
    const rollItems = items.filter(item =>
      ROLL_CATEGORIES.includes(item.category),
    );

    expect(rollItems.filter(item => !item.rollWidthM)).toEqual([]);
  });

  it('gives a roll length to every item sold per roll', () => {
    expect(
      items.filter(item => item.unit === 'roll' && !item.rollLengthM),
    ).toEqual([]);
  });

  it('refers to exactly the stored files', () => {
    const referencedFiles = items.flatMap(item => [
      item.imageFile,
      item.textureFile,
    ]);

    expect(new Set(referencedFiles)).toEqual(new Set(storedFiles));
  });

  it('fits in 25 MB with its images', () => {
    const byteCount = ['manifest.json', ...storedFiles]
      .map(file => statSync(join(CONTENT_DIRECTORY, file)).size)
      .reduce((total, size) => total + size);

    expect(byteCount).toBeLessThanOrEqual(25_000_000);
  });
});

describe('library textures', () => {
  it.each(materials)('$slug tiles without a seam', async item => {
    expect(await measureSeamRatio(openImage(item.textureFile))).toBeLessThan(
      MAX_SEAM_RATIO,
    );
  });

  it('measures a seam in a print cropped to less than one repeat', async () => {
    const cropped = openImage('textures/willow-print.jpg').extract({
      left: 0,
      top: 0,
      width: 600,
      height: 600,
    });

    expect(await measureSeamRatio(cropped)).toBeGreaterThan(MAX_SEAM_RATIO);
  });
});

describe('library cut-outs', () => {
  it.each(cutouts)('$slug has a transparent border', async item => {
    expect(await measureBorderAlpha(item.textureFile)).toBe(0);
  });

  it.each(cutouts)(
    '$slug has the aspect ratio of its real size',
    async item => {
      const { width, height } = await openImage(item.textureFile).metadata();

      expect(
        Number(item.textureWidthM) / Number(item.textureHeightM),
      ).toBeCloseTo(width / height, 1);
    },
  );
});
