import {
  drawPixels,
  getCenterLabel,
} from '../../../../testing/segmentationPixels';
import { ChunkedTask } from '../../ChunkedTask';
import { BACKGROUND, FOREGROUND } from '../labels';
import { createPixelGraph } from '../pixelGraph';
import { segmentProduct } from '../segmentProduct';

const LAMPSHADE = {
  x: 30,
  y: 30,
  width: 40,
  height: 40,
  color: [246, 245, 240],
};

async function segmentLampshade() {
  const pixels = drawPixels(() => [255, 255, 255], [LAMPSHADE]);
  return segmentProduct(await createPixelGraph(pixels, new ChunkedTask()));
}

it('keeps an off-white lampshade on a white backdrop', async () => {
  expect(getCenterLabel(await segmentLampshade(), LAMPSHADE)).toBe(FOREGROUND);
});

it('removes the white backdrop beside an off-white lampshade', async () => {
  expect(getCenterLabel(await segmentLampshade(), { ...LAMPSHADE, x: 5 })).toBe(
    BACKGROUND,
  );
});
