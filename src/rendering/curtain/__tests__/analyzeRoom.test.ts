import { analyzeRoom } from '../analysis/analyzeRoom';
import { buildPanel, buildPixels, getRoomColor } from './curtainPixels';

const PHOTO_SIZE_PX = 160;

function analyzePhoto(getColor) {
  return analyzeRoom(buildPanel('red'), {
    smallPhotoPixels: buildPixels(PHOTO_SIZE_PX, getColor),
    photoSize: { width: 1000, height: 1000 },
    focalLengthPx: 1200,
  });
}

it('finds the glass behind the curtain', () => {
  expect(analyzePhoto(getRoomColor).glass).toEqual({
    bounds: { x: 0.1875, y: 0.125, width: 0.625, height: 0.625 },
    daylight: 1,
    hasGlare: false,
  });
});

it('excludes the glare around an overexposed window from the glass', () => {
  const { glass } = analyzePhoto((x, y) => {
    const glareLevel = Math.abs(x - 0.5) < 0.4 ? 200 : 0;
    return getRoomColor(x, y).map(level => Math.max(level, glareLevel));
  });

  expect(glass).toEqual({
    ...analyzePhoto(getRoomColor).glass,
    hasGlare: true,
  });
});

it('finds no daylight in a dark window', () => {
  const { glass } = analyzePhoto((x, y) =>
    getRoomColor(x, y).map(value => 280 - value),
  );

  expect(glass.daylight).toBe(0);
});

it('recovers the position of a frontal camera', () => {
  expect(analyzePhoto(getRoomColor).camera).toEqual({
    x: expect.closeTo(1),
    y: expect.closeTo(1),
    z: expect.closeTo(3),
  });
});

it('takes a warm illuminant from a warm room', () => {
  const [red, , blue] = analyzePhoto(() => [200, 180, 150]).light.illuminant;

  expect(red / blue).toBeGreaterThan(1.3);
});

it('puts the key light on the brighter side', () => {
  const { keyLightSide } = analyzePhoto(x =>
    x < 0.5 ? [200, 200, 200] : [120, 120, 120],
  );

  expect(keyLightSide).toBe(-1);
});

it.each([
  [0, 0.25],
  [255, 1.15],
])(
  'limits the exposure of a photo whose every level is %s',
  (level, expectedExposure) => {
    const { illuminant } = analyzePhoto(() => [level, level, level]).light;

    expect(illuminant[1]).toBeCloseTo(expectedExposure);
  },
);
