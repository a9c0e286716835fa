import * as fc from 'fast-check';
import {
  createNumberArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../testing/geometryArbitraries';
import { getLuminance } from '../../../linearColor';
import { applyBounceLight, estimateLight } from '../estimateLight';

function createGray(level) {
  return [level, level, level];
}

/** Without references, this is a wall of albedo 0.44 in neutral light. */
function buildEvidence(overrides = {}) {
  return {
    orientation: 'wall',
    oldSurface: 'automatic',
    surfaceColor: createGray(0.2),
    whiteLevel: 0.5,
    roomWarmth: 0,
    whiteReferences: [],
    ...overrides,
  };
}

function estimateAlbedo(overrides) {
  return getLuminance(estimateLight(buildEvidence(overrides)).oldAlbedo);
}

function estimateIlluminant(overrides) {
  return estimateLight(buildEvidence(overrides)).illuminant;
}

function matchColor(color) {
  return color.map(value => expect.closeTo(value, 4));
}

describe('estimateLight', () => {
  it('estimates a wall that matches its ceiling as white, despite a brighter patch elsewhere', () => {
    const albedo = estimateAlbedo({
      whiteLevel: 0.35,
      whiteReferences: [{ kind: 'samePaint', ratio: createGray(1) }],
    });

    expect(albedo).toBeGreaterThan(0.75);
  });

  it('estimates a wall that is much darker than its ceiling as dark paint', () => {
    const albedo = estimateAlbedo({
      surfaceColor: createGray(0.04),
      whiteLevel: 0.1,
      whiteReferences: [{ kind: 'corner', ratio: createGray(10) }],
    });

    expect(albedo).toBeLessThan(0.1);
  });

  it('follows the skirting board more than the ceiling', () => {
    const corner = { kind: 'corner', ratio: createGray(1.5) };
    const skirting = { kind: 'skirting', ratio: createGray(2.8) };
    const skirtingAlbedo = 0.8 / 2.8;
    const cornerAlbedo = estimateAlbedo({ whiteReferences: [corner] });

    const albedo = estimateAlbedo({ whiteReferences: [corner, skirting] });

    expect(albedo).toBeLessThan((skirtingAlbedo + cornerAlbedo) / 2);
  });

  it('measures the light on a floor from its edge when no wall is pale', () => {
    const albedo = estimateAlbedo({
      orientation: 'floor',
      whiteLevel: 0.2,
      whiteReferences: [{ kind: 'floorEdge', ratio: createGray(2) }],
    });

    expect(albedo).toBeCloseTo(0.25, 1);
  });

  it('adopts the green cast that painted walls leave on a white ceiling', () => {
    const [red, green, blue] = estimateIlluminant({
      whiteReferences: [{ kind: 'corner', ratio: [1.4, 1.6, 1.4] }],
    });

    expect(green).toBeGreaterThan(1.05 * Math.max(red, blue));
  });

  it('keeps the light neutral on part of a pastel wall', () => {
    const illuminant = estimateIlluminant({
      surfaceColor: [0.3, 0.36, 0.28],
      whiteReferences: [{ kind: 'samePaint', ratio: createGray(1) }],
    });

    expect(illuminant).toEqual(matchColor(createGray(illuminant[1])));
  });

  it('ignores a reference that is too dark to be white', () => {
    const illuminant = estimateIlluminant({
      whiteReferences: [{ kind: 'skirting', ratio: createGray(0.5) }],
    });

    expect(illuminant).toEqual(matchColor(estimateIlluminant({})));
  });

  it('ignores a reference with the colour of wood', () => {
    const illuminant = estimateIlluminant({
      whiteReferences: [{ kind: 'skirting', ratio: [3, 1.6, 0.8] }],
    });

    expect(illuminant).toEqual(matchColor(estimateIlluminant({})));
  });

  it('estimates an old surface that is declared pale as white', () => {
    expect(estimateAlbedo({ oldSurface: 'pale' })).toBeGreaterThan(0.8);
  });

  it('returns a finite, positive illuminant for any evidence', async () => {
    const fraction = createNumberArbitrary(0, 1);
    const ratio = createNumberArbitrary(0.001, 1000);
    const evidenceArbitrary = fc.record({
      surfaceColor: fc.tuple(fraction, fraction, fraction),
      whiteLevel: fraction,
      roomWarmth: createNumberArbitrary(-5, 5),
      whiteReferences: fc.array(
        fc.record({
          kind: fc.constantFrom('corner', 'samePaint', 'skirting', 'floorEdge'),
          ratio: fc.tuple(ratio, ratio, ratio),
        }),
        { maxLength: 2 },
      ),
    });

    await fc.assert(
      fc.property(evidenceArbitrary, evidence => {
        const illuminant = estimateIlluminant(evidence);

        expect(Math.min(...illuminant)).toBeGreaterThan(0);
        expect(Math.max(...illuminant)).toBeLessThan(10);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('applyBounceLight', () => {
  const redWall = { illuminant: createGray(0.5), oldAlbedo: [0.7, 0.1, 0.1] };

  it('keeps the light for a covering of the old colour', () => {
    expect(applyBounceLight(redWall, redWall.oldAlbedo)).toEqual(
      matchColor(redWall.illuminant),
    );
  });

  it('removes the red that the old paint added to the light', () => {
    const [red, green] = applyBounceLight(redWall, createGray(0.4));

    expect(red).toBeLessThan(0.95 * green);
  });
});
