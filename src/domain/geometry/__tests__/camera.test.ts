import {
  createRectangleQuad,
  estimateAspectRatio,
  estimateFocalLength,
  mapQuad,
} from '..';

const PHOTO_SIZE = { width: 2400, height: 1800 };
const PIXELS_PER_MM = 3000 / 43.27;

/** Projects a 4 × 2.5 m wall, 4 m away, through a pinhole camera. */
function projectWall({ focalLengthPx, yawRadians, pitchRadians }) {
  return mapQuad(
    createRectangleQuad({ x: -2, y: -1.25, width: 4, height: 2.5 }),
    ({ x, y }) => {
      const turnedZ = x * Math.sin(yawRadians);
      const cameraX = x * Math.cos(yawRadians);
      const cameraY =
        y * Math.cos(pitchRadians) - turnedZ * Math.sin(pitchRadians);
      const cameraZ =
        4 + y * Math.sin(pitchRadians) + turnedZ * Math.cos(pitchRadians);
      return {
        x: 0.5 + (focalLengthPx * cameraX) / cameraZ / PHOTO_SIZE.width,
        y: 0.5 + (focalLengthPx * cameraY) / cameraZ / PHOTO_SIZE.height,
      };
    },
  );
}

it('recovers the aspect ratio of an oblique wall from the true focal length', () => {
  const corners = projectWall({
    focalLengthPx: 1700,
    yawRadians: 0.8,
    pitchRadians: 0.1,
  });

  expect(estimateAspectRatio(corners, PHOTO_SIZE, 1700)).toBeCloseTo(1.6, 6);
});

it('recovers the focal length of an ultra-wide lens from a tilted wall', () => {
  const corners = projectWall({
    focalLengthPx: 14 * PIXELS_PER_MM,
    yawRadians: 0.6,
    pitchRadians: 0.5,
  });

  expect(
    estimateFocalLength([corners], PHOTO_SIZE) / PIXELS_PER_MM,
  ).toBeCloseTo(14, 0);
});

it('assumes a 27 mm lens when the verticals are parallel', () => {
  const corners = projectWall({
    focalLengthPx: 1000,
    yawRadians: 0.6,
    pitchRadians: 0,
  });

  expect(
    estimateFocalLength([corners], PHOTO_SIZE) / PIXELS_PER_MM,
  ).toBeCloseTo(27);
});
