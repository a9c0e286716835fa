import { fromScreenPoint, panPhoto, zoomPhoto } from '../viewport';

const AREA = { x: 0, y: 100, width: 400, height: 500 };
const PHOTO_BOUNDS = { x: 0, y: 200, width: 400, height: 300 };

it('zooms about the point between the fingers', () => {
  const focalPoint = { x: 100, y: 275 };

  const zoomedBounds = zoomPhoto(PHOTO_BOUNDS, 2, focalPoint, AREA);

  expect(zoomedBounds.width).toBe(800);
  expect(fromScreenPoint(focalPoint, zoomedBounds)).toEqual({
    x: 0.25,
    y: 0.25,
  });
});

it('limits the zoom to eight times the fitted size', () => {
  expect(zoomPhoto(PHOTO_BOUNDS, 100, { x: 0, y: 0 }, AREA).width).toBe(3200);
});

it('does not pan the photo out of the visible area', () => {
  expect(panPhoto(PHOTO_BOUNDS, { x: 5000, y: -5000 }, AREA)).toMatchObject({
    x: 320,
    y: -120,
  });
});
