import { Skia } from '@shopify/react-native-skia';
import { readImagePixels, renderOffscreen, resizeImage } from '..';

const ONE_PIXEL = { width: 1, height: 1 };

function renderColor(color) {
  return renderOffscreen(ONE_PIXEL, canvas =>
    canvas.drawColor(Skia.Color(color)),
  );
}

it('leaves nothing of one render in the next', () => {
  renderColor('red');

  const image = renderOffscreen(ONE_PIXEL, () => {});

  expect([...readImagePixels(image).data]).toEqual([0, 0, 0, 0]);
});

it('keeps what was drawn before a nested render', () => {
  const image = renderOffscreen(ONE_PIXEL, canvas => {
    canvas.drawColor(Skia.Color('red'));
    renderColor('blue');
  });

  expect([...readImagePixels(image).data]).toEqual([255, 0, 0, 255]);
});

it('averages thin lines when it shrinks an image', () => {
  const lines = renderOffscreen({ width: 64, height: 64 }, canvas => {
    canvas.drawColor(Skia.Color('white'));
    for (let x = 1; x < 64; x += 4) {
      canvas.drawRect({ x, y: 0, width: 1, height: 64 }, Skia.Paint());
    }
  });

  const { data } = readImagePixels(resizeImage(lines, { width: 4, height: 4 }));

  expect(data[0] / 255).toBeCloseTo(0.75, 1);
});

it('does not enlarge the shared surface for a page-sized image', () => {
  const makeOffscreen = jest.spyOn(Skia.Surface, 'MakeOffscreen');

  const image = renderOffscreen({ width: 1, height: 3508 }, canvas =>
    canvas.drawColor(Skia.Color('red')),
  );

  expect([...readImagePixels(image).data.slice(-4)]).toEqual([255, 0, 0, 255]);
  expect(makeOffscreen).not.toHaveBeenCalled();
});
