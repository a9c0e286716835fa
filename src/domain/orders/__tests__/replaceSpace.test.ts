import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import {
  buildCurtainPart,
  buildItemLine,
  buildSpace,
} from '../../../testing/factories/order';
import { buildProductSnapshot } from '../../../testing/factories/product';
import {
  buildCharge,
  buildSettings,
} from '../../../testing/factories/settings';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { convertLayersToLines } from '../convertLayersToLines';
import { replaceSpace } from '../replaceSpace';

const LINEN = buildProductSnapshot();
const VELVET = buildProductSnapshot({ name: 'Ruby velvet', price: '70' });
const LINEN_CURTAIN = buildCurtainLayer({ productSnapshots: [LINEN] });
const VELVET_CURTAIN = buildCurtainLayer({
  id: LINEN_CURTAIN.id,
  productSnapshots: [VELVET],
});

const convertLayer = layer =>
  buildSpace(
    convertLayersToLines({ layers: [layer], settings: buildSettings() }),
  );

function convertAndEditLayer(layer, listName, changes) {
  const space = convertLayer(layer);
  return { ...space, [listName]: [{ ...space[listName][0], ...changes }] };
}

function replaceCurtain(lineChanges, nextLayer = VELVET_CURTAIN) {
  const previous = convertAndEditLayer(
    LINEN_CURTAIN,
    'curtainLines',
    lineChanges,
  );
  return replaceSpace({ previous, next: convertLayer(nextLayer) }).curtainLines;
}

describe('replaceSpace', () => {
  it('bills a window once, in the fabric of the new option', () => {
    expect(replaceCurtain({})).toMatchObject([
      { parts: [{ product: VELVET, unitPrice: '70' }] },
    ]);
  });

  it('keeps the snapshot together with the price of a repriced product', () => {
    const lines = replaceCurtain(
      {},
      { ...LINEN_CURTAIN, productSnapshots: [{ ...LINEN, price: '60' }] },
    );

    expect(lines).toMatchObject([
      { parts: [{ product: LINEN, unitPrice: LINEN.price }] },
    ]);
  });

  it('does not apply a price per metre to a product that is now sold per m²', () => {
    const wall = buildWallLayer({ productSnapshots: [LINEN] });

    const space = replaceSpace({
      previous: convertLayer(wall),
      next: convertLayer({
        ...wall,
        productSnapshots: [{ ...LINEN, unit: 'm2', price: '17' }],
      }),
    });

    expect(space.wallLines).toMatchObject([{ unitPrice: '17' }]);
  });

  it('does not apply a price typed for another unit to a calculated area', () => {
    const floor = buildHardFinishLayer({
      productSnapshots: [{ ...LINEN, unit: 'm2' }],
    });
    const previous = convertAndEditLayer(floor, 'itemLines', {
      unit: 'set',
      quantity: '1',
      unitPrice: '900',
    });

    const space = replaceSpace({ previous, next: convertLayer(floor) });

    expect(space.itemLines).toMatchObject([
      { unit: 'm2', unitPrice: LINEN.price },
    ]);
  });

  it('keeps a size typed in the order', () => {
    expect(
      replaceCurtain({ widthM: '3.15', isSizeEdited: true }),
    ).toMatchObject([{ widthM: '3.15' }]);
  });

  it('keeps a measured size when the new option has an estimate', () => {
    const lines = replaceCurtain(
      {},
      { ...VELVET_CURTAIN, widthM: '2.2', isWidthMeasured: false },
    );

    expect(lines).toMatchObject([{ widthM: '3', isSizeEstimated: false }]);
  });

  it('takes a size that was corrected in the design', () => {
    expect(
      replaceCurtain({}, { ...VELVET_CURTAIN, widthM: '3.4' }),
    ).toMatchObject([{ widthM: '3.4' }]);
  });

  it('keeps a part added in the order', () => {
    const lining = buildCurtainPart({ role: 'lining', product: LINEN });

    expect(replaceCurtain({ parts: [lining] })).toMatchObject([
      { parts: [{ role: 'main' }, lining] },
    ]);
  });

  it('drops a part that only the previous option had', () => {
    const sheer = { productId: LINEN.productId, finish: 'matte' };
    const previous = convertLayer({
      ...LINEN_CURTAIN,
      params: { ...LINEN_CURTAIN.params, sheer },
    });

    const space = replaceSpace({
      previous,
      next: convertLayer(VELVET_CURTAIN),
    });

    expect(space.curtainLines[0].parts).toMatchObject([{ role: 'main' }]);
  });

  it('keeps the charges of the line', () => {
    const charges = [buildCharge({ price: '30' })];

    expect(replaceCurtain({ charges })).toMatchObject([{ charges }]);
  });

  it('keeps a line added in the order', () => {
    const itemLines = [buildItemLine()];

    const space = replaceSpace({
      previous: { ...convertLayer(LINEN_CURTAIN), itemLines },
      next: convertLayer(VELVET_CURTAIN),
    });

    expect(space.itemLines).toEqual(itemLines);
  });

  it('divides a measured wall among the bands of the new option', () => {
    const wall = buildWallLayer({ productSnapshots: [LINEN] });
    const bands = [
      { productId: LINEN.productId, share: '0.4' },
      { productId: VELVET.productId, share: '0.6' },
    ];
    const previous = convertAndEditLayer(wall, 'wallLines', {
      wallWidthM: '5',
      isSizeEdited: true,
    });
    const next = convertLayer(
      buildWallLayer({
        id: wall.id,
        productSnapshots: [LINEN, VELVET],
        params: { bands },
      }),
    );

    expect(
      replaceSpace({ previous, next }).wallLines.map(line => line.wallWidthM),
    ).toEqual(['2', '3']);
  });

  it('keeps a measured area when the flooring changes', () => {
    const floor = buildHardFinishLayer({
      productSnapshots: [{ ...LINEN, unit: 'm2' }],
    });
    const previous = convertAndEditLayer(floor, 'itemLines', {
      quantityOverride: '31.5',
      isSizeEdited: true,
    });
    const next = convertLayer(
      buildHardFinishLayer({
        id: floor.id,
        productSnapshots: [{ ...VELVET, unit: 'm2' }],
      }),
    );

    expect(replaceSpace({ previous, next }).itemLines).toMatchObject([
      { name: 'Ruby velvet', quantityOverride: '31.5' },
    ]);
  });
});
