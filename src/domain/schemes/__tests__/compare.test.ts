import { selectDifferingRows } from '../compare';

function buildRow(productId, quantity = '10.0') {
  return { role: 'main', product: { productId }, quantity, amount: null };
}

const [linen, velvet, voile] = ['linen', 'velvet', 'voile'].map(productId =>
  buildRow(productId),
);

it('omits a product that every scheme has', () => {
  expect(
    selectDifferingRows([
      [linen, voile],
      [velvet, voile],
    ]),
  ).toEqual([[linen], [velvet]]);
});

it('keeps a product whose quantity differs', () => {
  const longerLinen = buildRow('linen', '12.0');

  expect(selectDifferingRows([[linen], [longerLinen]])).toEqual([
    [linen],
    [longerLinen],
  ]);
});

it('keeps the extra use of a product that one scheme has twice', () => {
  expect(selectDifferingRows([[linen, linen], [linen]])).toEqual([[linen], []]);
});
