import manifest from '../../../../server/library-content/manifest.json';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { attachSnapshots } from '../../layers';
import { applyLook, findLook, listLookSlugs, LOOK_IDS } from '../looks';
import { findWindowShape, setWindowShape } from '../outline';

const PRODUCTS_BY_SLUG = Object.fromEntries(
  manifest.items.map(item => [
    item.slug,
    { ...item, productId: item.id, libraryItemId: item.id },
  ]),
);

function applyLibraryLook(layer, lookId) {
  return attachSnapshots(
    applyLook(layer, lookId, PRODUCTS_BY_SLUG),
    Object.values(PRODUCTS_BY_SLUG),
  );
}

it.each(LOOK_IDS)('%s leaves exactly its own library fabrics', lookId => {
  const previousLayer = applyLibraryLook(buildCurtainLayer(), 'hotelBorder');

  const layer = applyLibraryLook(previousLayer, lookId);

  const slugs = layer.productSnapshots.map(snapshot => snapshot.slug);
  expect(slugs.sort()).toEqual(listLookSlugs(lookId).sort());
});

it.each(LOOK_IDS)('%s is recognised once applied', lookId => {
  const layer = applyLibraryLook(buildCurtainLayer(), lookId);

  expect(findLook(layer, manifest.items)).toBe(lookId);
});

it('keeps the shape of the window', () => {
  const layer = applyLibraryLook(
    setWindowShape(buildCurtainLayer(), 'arch'),
    'linenAndVoile',
  );

  expect(findWindowShape(layer)).toBe('arch');
});
