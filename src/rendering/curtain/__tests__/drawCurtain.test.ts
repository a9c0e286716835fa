import { setWindowShape } from '../../../domain/curtain/outline';
import {
  calculateTop,
  createCurtainProfile,
} from '../../../domain/curtain/profile';
import {
  buildPanel,
  findHueRuns,
  POSITIONS_M,
  renderCurtain,
} from './curtainPixels';

/** Two pixels. Folds displace the cloth by about half of that. */
const TOLERANCE_M = 0.085;

function expectRuns(runs, expectedRuns) {
  expect(runs.map(run => run.hue)).toEqual(expectedRuns.map(([hue]) => hue));
  runs.forEach(({ startM }, index) =>
    expect(Math.abs(startM - expectedRuns[index][1])).toBeLessThan(TOLERANCE_M),
  );
}

describe('pattern', () => {
  it('repeats at its true size down a panel', async () => {
    const { getHue } = await renderCurtain(buildPanel('horizontalStripes'));

    expectRuns(
      findHueRuns(yM => getHue(1, yM)),
      [
        ['red', 0],
        ['blue', 0.5],
        ['red', 1],
        ['blue', 1.5],
      ],
    );
  });

  it('repeats at its true size across a blind', async () => {
    const { getHue } = await renderCurtain(
      buildPanel('verticalStripes', { templateId: 'roman' }),
    );

    const runs = findHueRuns(xM => getHue(xM, 1));

    expect(runs[4].startM - runs[1].startM).toBeCloseTo(1, 1);
  });

  it('shows three 1 m repeats across 2 m at fullness 1.5', async () => {
    const { getHue } = await renderCurtain(buildPanel('verticalStripes'));

    const runs = findHueRuns(xM => getHue(xM, 1));

    expect(runs.filter(run => run.hue === 'green')).toHaveLength(3);
  });

  it.each([
    ['a left panel', { params: { arrangement: 'left' } }],
    ['a right panel', { params: { arrangement: 'right' } }],
    [
      'a tied left panel',
      { params: { arrangement: 'left', isTiedBack: true } },
    ],
    [
      'a tied right panel',
      { params: { arrangement: 'right', isTiedBack: true } },
    ],
    ['a blind', { templateId: 'roman' }],
  ])('is not mirrored on %s', async (_name, overrides) => {
    const { getHue } = await renderCurtain(
      buildPanel('verticalStripes', overrides),
    );

    const hues = findHueRuns(xM => getHue(xM, 0.3)).map(run => run.hue);

    expect(hues.join()).toContain('red,green,blue,red');
  });

  it('stays level under a sloping top', async () => {
    const { getHue } = await renderCurtain(
      setWindowShape(buildPanel('horizontalStripes'), 'slopeDown'),
    );

    expectRuns(
      findHueRuns(yM => getHue(1.9, yM)),
      [
        ['blue', 0.6],
        ['red', 1],
        ['blue', 1.5],
      ],
    );
  });
});

describe('joins', () => {
  const verticalBands = [
    { productId: 'blue', widthShare: '0.2' },
    { widthShare: '0.5' },
    { productId: 'green', widthShare: '0.3' },
  ];

  it('lie at their shares from the left edge of a blind', async () => {
    const { getHue } = await renderCurtain(
      buildPanel('red', { templateId: 'roman', params: { verticalBands } }),
    );

    expectRuns(
      findHueRuns(xM => getHue(xM, 0.5)),
      [
        ['blue', 0],
        ['red', 0.4],
        ['green', 1.4],
      ],
    );
  });

  it.each([
    [
      'right',
      [
        ['blue', 0],
        ['red', 0.4],
        ['green', 1.4],
      ],
    ],
    [
      'left',
      [
        ['green', 0],
        ['red', 0.6],
        ['blue', 1.6],
      ],
    ],
  ])(
    'lie at their shares from the leading edge of a %s panel',
    async (arrangement, expectedRuns) => {
      const { getHue } = await renderCurtain(
        buildPanel('red', { params: { arrangement, verticalBands } }),
      );

      expectRuns(
        findHueRuns(xM => getHue(xM, 0.5)),
        expectedRuns,
      );
    },
  );

  it.each([
    [
      'top',
      [
        ['blue', 0],
        ['red', 0.5],
      ],
    ],
    [
      'bottom',
      [
        ['red', 0],
        ['blue', 1.5],
      ],
    ],
  ])('give a %s band its height', async (edge, expectedRuns) => {
    const horizontalBand = { productId: 'blue', edge, heightM: '0.5' };

    const { getHue } = await renderCurtain(
      buildPanel('red', { params: { horizontalBand } }),
    );

    expectRuns(
      findHueRuns(yM => getHue(1, yM)),
      expectedRuns,
    );
  });
});

describe.each(['arch', 'gable', 'slopeUp', 'triangle'])(
  'outline of %s',
  shape => {
    const layer = setWindowShape(buildPanel('red'), shape);
    const profile = createCurtainProfile(layer);
    const points = POSITIONS_M.flatMap(xM =>
      POSITIONS_M.map(yM => ({
        xM,
        yM,
        belowTopM: yM - calculateTop(profile, xM),
      })),
    );
    let curtain;

    beforeAll(async () => {
      curtain = await renderCurtain(layer);
    });

    function findHues(isIncluded) {
      return new Set(
        points.filter(isIncluded).map(({ xM, yM }) => curtain.getHue(xM, yM)),
      );
    }

    it('has no cloth above it', () => {
      expect(findHues(point => point.belowTopM < -TOLERANCE_M)).toEqual(
        new Set(['grey']),
      );
    });

    it('is filled with cloth', () => {
      expect(
        findHues(point => point.belowTopM > TOLERANCE_M && point.yM < 1.9),
      ).toEqual(new Set(['red']));
    });
  },
);

describe('backlight', () => {
  async function measureGlow(xM, yM) {
    const lined = await renderCurtain(buildPanel('red'));
    const unlined = await renderCurtain(
      buildPanel('red', { params: { lining: null } }),
    );
    return unlined.getColor(xM, yM)[0] - lined.getColor(xM, yM)[0];
  }

  it('brightens unlined cloth over the glass', async () => {
    expect(await measureGlow(1, 1)).toBeGreaterThan(20);
  });

  it('does not reach unlined cloth over the wall', async () => {
    expect(await measureGlow(1, 1.9)).toBe(0);
  });
});

it.each([
  ['0.1', '0.1'],
  ['0.1', '20'],
  ['20', '0.1'],
  ['20', '20'],
])('fills its corners with cloth at %s × %s m', async (widthM, heightM) => {
  const { getHue } = await renderCurtain(
    buildPanel('red', { widthM, heightM }),
  );

  expect([getHue(0.3, 0.4), getHue(1, 1), getHue(1.7, 1.7)]).toEqual([
    'red',
    'red',
    'red',
  ]);
});
