import * as fc from 'fast-check';
import { createLitMesh } from '../../lighting/litMesh';
import { createSurface } from '../../mesh/mesh';
import { blurPlane } from '../blur';
import { addContactShadows } from '../contactShadows';
import { createDilation } from '../dilate';
import { rasterizeScene } from '../rasterize';
import {
  createHeightToRow,
  createRowToHeight,
  createTemplate,
  getTexelIndex,
} from '../templateGrid';
import { extractChannel } from '../texels';

// 100 columns of 2 mm.
const template = createTemplate({
  name: 'test',
  leftM: 0,
  rightM: 0.2,
  bottomM: 0.03,
  sliceHeightsM: [0, 0.01, 0.02, 0.03],
  sliceRowsPerMetre: [100, 200, 300],
});
const SHEET_ROW = 32;

function buildSheet({
  widthM = 0.2,
  z = 0,
  opacity = 1,
  irradiance = 1,
  holeDistance = 1,
} = {}) {
  const mesh = createSurface(2, 2, (u, v) => ({
    x: u * widthM,
    y: v * 0.03,
    z,
    across: u * widthM,
    holeDistance,
  }));
  return createLitMesh(mesh, 'cloth', () => ({
    leftLight: irradiance,
    rightLight: irradiance,
    opacity,
  }));
}

function rasterizeSheets(...meshes) {
  return rasterizeScene(template, { meshes, shear: 0 });
}

function readChannel(texels, channel, column) {
  return extractChannel(texels, channel)[
    getTexelIndex(template, column, SHEET_ROW)
  ];
}

describe('rasterizeScene', () => {
  const near = buildSheet({ z: 0.1, irradiance: 0.25 });
  const far = buildSheet();

  it.each([
    ['first', [near, far]],
    ['last', [far, near]],
  ])('shows the nearest opaque mesh when it is drawn %s', (_, meshes) => {
    expect(
      readChannel(rasterizeSheets(...meshes), 'leftLight', 10),
    ).toBeCloseTo(0.25);
  });

  it('accumulates the opacity of translucent layers', () => {
    const texels = rasterizeSheets(
      buildSheet({ opacity: 0.5 }),
      buildSheet({ opacity: 0.5, z: 0.1 }),
    );

    expect(readChannel(texels, 'opacity', 10)).toBeCloseTo(0.75);
  });

  describe('a texel that is one third covered', () => {
    const texels = rasterizeSheets(buildSheet({ widthM: 0.0207 }));

    it('is one third opaque', () => {
      expect(readChannel(texels, 'opacity', 10)).toBeCloseTo(1 / 3);
    });

    it('keeps the full light of the cloth', () => {
      expect(readChannel(texels, 'leftLight', 10)).toBeCloseTo(1);
    });
  });

  it('stores the cloth coordinate at the centre of a texel', () => {
    const { acrossM } = rasterizeSheets(buildSheet());

    expect(acrossM[getTexelIndex(template, 10, SHEET_ROW)]).toBeCloseTo(
      0.021,
      5,
    );
  });

  it('draws nothing inside a hole', () => {
    const texels = rasterizeSheets(buildSheet({ holeDistance: -1 }));

    expect(readChannel(texels, 'opacity', 10)).toBe(0);
  });
});

describe('addContactShadows', () => {
  const texels = addContactShadows(
    template,
    rasterizeSheets(buildSheet(), buildSheet({ widthM: 0.04, z: 0.1 })),
  );

  it('darkens the rear layer beside the front layer', () => {
    expect(readChannel(texels, 'leftLight', 21)).toBeLessThan(0.6);
  });

  it('leaves the front layer unchanged', () => {
    expect(readChannel(texels, 'leftLight', 19)).toBeCloseTo(1);
  });
});

it('maps a height to a row and back', async () => {
  const mapHeightToRow = createHeightToRow(template);
  const mapRowToHeight = createRowToHeight(template);

  await fc.assert(
    fc.property(fc.integer({ min: -50, max: 80 }), heightMm => {
      const y = heightMm / 1000;
      expect(mapRowToHeight(mapHeightToRow(y))).toBeCloseTo(y, 9);
    }),
    { seed: 1 },
  );
});

it('dilates the nearest valid texel into invalid texels', () => {
  const plane = Float32Array.of(0, 1, 0, 0, 2, 0);

  const dilatePlane = createDilation(
    { widthPx: 6, heightPx: 1 },
    index => plane[index] > 0,
  );

  expect([...dilatePlane(plane)]).toEqual([1, 1, 1, 2, 2, 2]);
});

it('blurs by distance rather than by row count', () => {
  const axes = { columnsM: [0, 1], rowsM: [0, 0.01, 0.5] };

  const [nearRow, , , , farRow] = blurPlane(
    Float32Array.of(0, 0, 1, 1, 0, 0),
    axes,
    0.02,
  );

  expect(nearRow).toBeGreaterThan(0.4);
  expect(farRow).toBe(0);
});
