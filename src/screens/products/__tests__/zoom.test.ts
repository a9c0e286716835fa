import { NO_ZOOM, panZoom, scaleZoom } from '../images/zoom';

const FRAME = { width: 400, height: 300 };

it('keeps the content under the focus in position', () => {
  const { scale, x } = scaleZoom(NO_ZOOM, 2, { x: 300, y: 150 }, FRAME);

  expect(200 + scale * (300 - 200) + x).toBe(300);
});

it('stops a pan at the edge of the content', () => {
  expect(panZoom({ ...NO_ZOOM, scale: 2 }, { x: 999, y: -999 }, FRAME)).toEqual(
    { scale: 2, x: 200, y: -150 },
  );
});
