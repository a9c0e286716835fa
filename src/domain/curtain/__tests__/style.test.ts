import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { setWindowShape } from '../outline';
import { isTiedBack, setCurtainStyle, setRail } from '../style';

const TIED_LAYER = buildCurtainLayer({ params: { isTiedBack: true } });

it.each([
  ['pinchPleat', true],
  ['pencilPleat', true],
  ['eyelet', false],
  ['wave', false],
  ['roman', false],
])('ties back %s: %s', (style, expected) => {
  expect(isTiedBack(setCurtainStyle(TIED_LAYER, style))).toBe(expected);
});

it('does not tie back a triangle', () => {
  expect(isTiedBack(setWindowShape(TIED_LAYER, 'triangle'))).toBe(false);
});

it('keeps eyelets on a pole', () => {
  const layer = setCurtainStyle(
    buildCurtainLayer({ params: { hardware: 'track' } }),
    'eyelet',
  );

  expect(setRail(layer, 'track').params.hardware).toBe('pole');
});
