import * as fc from 'fast-check';
import { createNoise, createRandom, createTileableNoise } from '../noise';

const PARAMETERS = { seed: 1 };
const coordinate = fc.double({ min: -50, max: 50, noNaN: true });
const sampleNoise = createNoise('test', {
  amplitude: 0.3,
  xFrequency: 2,
  yFrequency: 5,
});

it('draws the same sequence from the same seed', () => {
  const drawFirst = createRandom(7);
  const drawSecond = createRandom(7);

  expect([drawFirst(), drawFirst()]).toEqual([drawSecond(), drawSecond()]);
});

it('gives each seed its own noise field', () => {
  expect(sampleNoise(1, 0.3, 0.7)).not.toBe(sampleNoise(2, 0.3, 0.7));
});

it('keeps noise within its amplitude', async () => {
  await fc.assert(
    fc.property(fc.nat(), coordinate, coordinate, (seed, x, y) => {
      expect(Math.abs(sampleNoise(seed, x, y))).toBeLessThanOrEqual(0.3);
    }),
    PARAMETERS,
  );
});

it('repeats tileable noise with period 1', async () => {
  const sampleTileableNoise = createTileableNoise('test', 6, 11);

  await fc.assert(
    fc.property(coordinate, coordinate, (u, v) => {
      expect(sampleTileableNoise(u + 1, v - 1)).toBeCloseTo(
        sampleTileableNoise(u, v),
        9,
      );
    }),
    PARAMETERS,
  );
});
