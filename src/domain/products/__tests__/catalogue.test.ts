import { buildLocalRecord } from '../../../testing/factories/localRecord';
import {
  buildLibraryItem,
  buildProductData,
} from '../../../testing/factories/product';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import { searchItems } from '../../search';
import {
  createCatalogueIndex,
  listChoices,
  selectSchemesUsing,
  sortProducts,
} from '../catalogue';

function buildProduct(overrides) {
  return buildLocalRecord('product', buildProductData(overrides));
}

function buildSchemeUsing(productId) {
  const layers = [{ ...buildWallLayer(), productIds: [productId] }];
  return buildLocalRecord('scheme', buildSchemeData({ layers }));
}

it.each(['BOUCLE', 'bc-41'])('finds a product by the query "%s"', query => {
  const boucle = buildProduct({ name: 'Ivory bouclé', model: 'BC-410' });

  expect(
    searchItems(createCatalogueIndex([buildProduct({}), boucle]), query),
  ).toEqual([boucle]);
});

it('finds a library item by a tag', () => {
  const taggedItem = buildLibraryItem({ tags: ['botanical'] });

  expect(
    searchItems(
      createCatalogueIndex([buildLibraryItem(), taggedItem]),
      'botanic',
    ),
  ).toEqual([taggedItem]);
});

it('sorts prices as numbers', () => {
  const products = ['100', '9.50', '48'].map(price => buildProduct({ price }));

  const sortedProducts = sortProducts(products, 'lowestPrice');

  expect(sortedProducts.map(product => product.data.price)).toEqual([
    '9.50',
    '48',
    '100',
  ]);
});

it('lists a copied library item once, as the product', () => {
  const [copiedItem, otherItem] = [buildLibraryItem(), buildLibraryItem()];
  const copy = buildProduct({
    libraryItemId: copiedItem.id,
    imageKeys: [copiedItem.imageKey],
  });

  const choices = listChoices({
    products: [copy],
    libraryItems: [otherItem, copiedItem],
    categories: ['curtainFabric'],
  });

  expect(choices).toEqual([copy, otherItem]);
});

it.each([
  [4, 4],
  [5, 0],
])(
  'with %i products that have no image, lists the library at index %i',
  (productCount, expectedIndex) => {
    const item = buildLibraryItem();

    const choices = listChoices({
      products: Array.from({ length: productCount }, () =>
        buildProduct({ imageKeys: [] }),
      ),
      libraryItems: [item],
      categories: ['curtainFabric'],
    });

    expect(choices.indexOf(item)).toBe(expectedIndex);
  },
);

it('counts a scheme that used the library item before it was copied', () => {
  const { id: libraryItemId } = buildLibraryItem();
  const scheme = buildSchemeUsing(libraryItemId);

  const schemes = selectSchemesUsing(buildProduct({ libraryItemId }), [
    scheme,
    buildSchemeUsing('another-product'),
  ]);

  expect(schemes).toEqual([scheme]);
});
