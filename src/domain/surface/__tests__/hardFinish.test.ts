import { buildProductSnapshot } from '../../../testing/factories/product';
import { buildHardFinishLayer } from '../../../testing/factories/surfaceLayers';
import { setHardFinishLayout, setHardFinishProduct } from '../hardFinish';

const OWN_PHOTO = buildProductSnapshot({ textureKey: 'boards.jpg' });
const LIBRARY_OAK = buildProductSnapshot({
  textureKey: 'oak.jpg',
  libraryItemId: 'oak',
});

it("lays a user's own photo without further joints", () => {
  expect(
    setHardFinishProduct(buildHardFinishLayer(), OWN_PHOTO).params.layout,
  ).toBe('continuous');
});

it('returns to boards for a library texture', () => {
  const floor = setHardFinishProduct(buildHardFinishLayer(), OWN_PHOTO);

  expect(setHardFinishProduct(floor, LIBRARY_OAK).params.layout).toBe(
    'staggered',
  );
});

it('keeps a layout that the user chose', () => {
  const floor = setHardFinishLayout(buildHardFinishLayer(), 'herringbone');

  expect(setHardFinishProduct(floor, OWN_PHOTO).params.layout).toBe(
    'herringbone',
  );
});

it('narrows a square tile for herringbone', () => {
  const { params } = setHardFinishLayout(
    buildHardFinishLayer({ kind: 'tile' }),
    'herringbone',
  );

  expect(params).toMatchObject({ pieceWidthM: 0.3, pieceLengthM: 0.6 });
});
