import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { setWindowShape } from '../outline';
import { calculateTop, createCurtainProfile } from '../profile';

it.each([
  ['rectangle', [0, 0, 0]],
  ['arch', [1.5, 0, 1.5]],
  ['gable', [0.81, 0, 0.81]],
  ['slopeUp', [0.81, 0.405, 0]],
  ['triangle', [2.7, 0, 2.7]],
])(
  'gives %s its top edge at the left, centre and right',
  (shape, expectedTops) => {
    const profile = createCurtainProfile(
      setWindowShape(buildCurtainLayer(), shape),
    );

    const tops = [0, 1.5, 3].map(x => calculateTop(profile, x));

    expect(tops).toEqual(expectedTops.map(top => expect.closeTo(top)));
  },
);

it('keeps both levels of a stepped top', () => {
  const points = [
    [0.2, 0.5],
    [0.5, 0.5],
    [0.5, 0.15],
    [0.8, 0.15],
    [0.8, 0.85],
    [0.2, 0.85],
  ].map(([x, y]) => ({ x, y }));

  const profile = createCurtainProfile(buildCurtainLayer({ points }));

  expect(calculateTop(profile, 1.4)).toBeCloseTo(1.35);
  expect(calculateTop(profile, 1.6)).toBeCloseTo(0);
});
