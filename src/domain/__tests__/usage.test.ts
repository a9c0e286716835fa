import * as fc from 'fast-check';

import {
  calculateCurtainUsage,
  calculateSurfaceUsage,
  calculateWallClothUsage,
  calculateWallpaperUsage,
} from '../usage';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 2000 };
const CURTAIN = {
  widthM: '3',
  dropM: '2.7',
  fullness: '2',
  product: { rollWidthM: '1.4' },
  allowances: { sideHemM: '0.2', topBottomAllowanceM: '0.3' },
};
const FIXED_HEIGHT_FABRIC = { rollWidthM: '3', fixedHeight: true };
const WALL = {
  wallWidthM: '4',
  wallHeightM: '2.6',
  product: { rollWidthM: '0.53', rollLengthM: '10' },
};

const formatHundredths = hundredths => (hundredths / 100).toFixed(2);

/** Counts by addition, so that it shares no division or rounding with the code under test. */
function countStepsToReach(target, step) {
  let stepCount = 0;
  while (stepCount * step < target) {
    stepCount++;
  }
  return stepCount;
}

/** Half of the values are multiples of 10, which often divide exactly. */
function generateHundredths(min, max) {
  const anyValue = fc.integer({ min, max });
  return fc.oneof(
    anyValue,
    anyValue.map(value => value - (value % 10)),
  );
}

describe('calculateCurtainUsage', () => {
  it.each([
    ['3 x 2.7 m', {}, 5, '15.0'],
    ['2.1 x 2.7 m, an exact number of panels', { widthM: '2.1' }, 3, '9.0'],
    [
      'a 0.64 m repeat',
      { product: { rollWidthM: '1.4', patternRepeatM: '0.64' } },
      5,
      '18.2',
    ],
    ['fixed-height fabric', { product: FIXED_HEIGHT_FABRIC }, 5, '6.2'],
    [
      'fixed-height fabric on a 1.3 m window',
      { widthM: '1.3', product: FIXED_HEIGHT_FABRIC },
      2,
      '2.8',
    ],
  ])('calculates %s', (_name, overrides, panelCount, fabricLengthM) => {
    const usage = calculateCurtainUsage({ ...CURTAIN, ...overrides });

    expect(usage).toEqual({ status: 'calculated', panelCount, fabricLengthM });
  });

  it('reports a missing roll width', () => {
    const usage = calculateCurtainUsage({
      ...CURTAIN,
      product: { rollWidthM: null },
    });

    expect(usage).toEqual({ status: 'missingRollSize' });
  });

  it('matches an integer calculation', async () => {
    const inputs = fc.record({
      widthCm: generateHundredths(10, 2000),
      dropCm: generateHundredths(10, 2000),
      fullnessPercent: generateHundredths(100, 300),
      rollWidthCm: generateHundredths(10, 400),
      repeatCm: generateHundredths(0, 300),
      sideHemCm: generateHundredths(0, 60),
      allowanceCm: generateHundredths(0, 60),
      fixedHeight: fc.boolean(),
    });

    await fc.assert(
      fc.property(inputs, input => {
        // Lengths below are in tenths of a millimetre.
        const flatWidth = input.widthCm * input.fullnessPercent;
        const panelCount = countStepsToReach(
          flatWidth,
          input.rollWidthCm * 100,
        );
        const fabricLength = input.fixedHeight
          ? flatWidth + input.sideHemCm * 100
          : panelCount *
            (input.dropCm + input.allowanceCm + input.repeatCm) *
            100;
        const expectedLengthM = (
          countStepsToReach(fabricLength, 1000) / 10
        ).toFixed(1);

        const usage = calculateCurtainUsage({
          widthM: formatHundredths(input.widthCm),
          dropM: formatHundredths(input.dropCm),
          fullness: formatHundredths(input.fullnessPercent),
          product: {
            rollWidthM: formatHundredths(input.rollWidthCm),
            patternRepeatM: formatHundredths(input.repeatCm),
            fixedHeight: input.fixedHeight,
          },
          allowances: {
            sideHemM: formatHundredths(input.sideHemCm),
            topBottomAllowanceM: formatHundredths(input.allowanceCm),
          },
        });

        expect(usage.fabricLengthM).toBe(expectedLengthM);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateWallpaperUsage', () => {
  it('calculates a 4 x 2.6 m wall', () => {
    expect(calculateWallpaperUsage(WALL)).toEqual({
      status: 'calculated',
      stripsPerRoll: 3,
      stripCount: 8,
      rollCount: 3,
    });
  });

  it('calculates an 18 x 2.9 m wall', () => {
    const usage = calculateWallpaperUsage({
      wallWidthM: '18',
      wallHeightM: '2.9',
      product: { rollWidthM: '0.53', rollLengthM: '10.05' },
    });

    expect(usage).toMatchObject({ stripCount: 34, rollCount: 12 });
  });

  it('reports a wall that is higher than the roll is long', () => {
    expect(calculateWallpaperUsage({ ...WALL, wallHeightM: '10.01' })).toEqual({
      status: 'wallHigherThanRoll',
    });
  });

  it('reports a missing roll length', () => {
    expect(
      calculateWallpaperUsage({ ...WALL, product: { rollWidthM: '0.53' } }),
    ).toEqual({ status: 'missingRollSize' });
  });

  it('matches an integer calculation', async () => {
    const inputs = fc.record({
      widthCm: generateHundredths(10, 2000),
      heightCm: generateHundredths(10, 400),
      rollWidthCm: generateHundredths(10, 140),
      rollLengthCm: generateHundredths(500, 2500),
      repeatCm: generateHundredths(0, 100),
    });

    await fc.assert(
      fc.property(inputs, input => {
        const stripCount = countStepsToReach(input.widthCm, input.rollWidthCm);
        const stripsPerRoll =
          countStepsToReach(
            input.rollLengthCm + 1,
            input.heightCm + input.repeatCm,
          ) - 1;
        const rollCount = countStepsToReach(stripCount, stripsPerRoll);

        const usage = calculateWallpaperUsage({
          wallWidthM: formatHundredths(input.widthCm),
          wallHeightM: formatHundredths(input.heightCm),
          product: {
            rollWidthM: formatHundredths(input.rollWidthCm),
            rollLengthM: formatHundredths(input.rollLengthCm),
            patternRepeatM: formatHundredths(input.repeatCm),
          },
        });

        expect(usage).toEqual({
          status: 'calculated',
          stripCount,
          stripsPerRoll,
          rollCount,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateWallClothUsage', () => {
  const clothWall = { ...WALL, product: { rollWidthM: '2.8' } };

  it('calculates the length and area of a 4 x 2.6 m wall', () => {
    expect(calculateWallClothUsage(clothWall)).toMatchObject({
      clothLengthM: '4.1',
      areaM2: '11.48',
    });
  });

  it.each([
    ['2.8', false],
    ['2.81', true],
  ])(
    'compares a height of %s m with the roll width',
    (wallHeightM, expected) => {
      expect(
        calculateWallClothUsage({ ...clothWall, wallHeightM })
          .isWallHigherThanCloth,
      ).toBe(expected);
    },
  );
});

describe('calculateSurfaceUsage', () => {
  it.each([
    ['100', '0.1', '110.0'],
    ['12.01', '0', '12.1'],
  ])(
    'rounds %s m² with a waste share of %s up to %s',
    (areaM2, wasteShare, expected) => {
      expect(calculateSurfaceUsage({ areaM2, wasteShare })).toBe(expected);
    },
  );
});
