import * as fc from 'fast-check';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { createCurtainLayer } from '../../curtain/createCurtainLayer';
import { createOptionName, reuseSchemeData } from '../derive';

describe('createOptionName', () => {
  it.each([
    ['Lounge', ['Lounge'], 'Lounge 2'],
    ['Lounge 2', ['Lounge', 'Lounge 2'], 'Lounge 3'],
    ['Flat 12', ['Flat 12'], 'Flat 12 2'],
    ['a'.repeat(60), [], `${'a'.repeat(58)} 2`],
  ])('numbers %j among %j as %j', (name, existingNames, expected) => {
    expect(createOptionName(name, existingNames)).toBe(expected);
  });
});

describe('reuseSchemeData', () => {
  const layer = {
    ...createCurtainLayer({ name: 'Window', product: buildProductSnapshot() }),
    templateId: 'eyelet',
    isWidthMeasured: true,
    maskKey: 'mask.png',
  };
  const source = buildSchemeData({ customerId: 'mara', layers: [layer] });

  function reuseOnPhoto(widthPx = 1200, heightPx = 1600) {
    return reuseSchemeData({
      parentId: 'parent',
      source,
      name: 'Study',
      createdAt: '2027-01-09T10:00:00.000Z',
      photo: { key: 'study.jpg', widthPx, heightPx },
    });
  }

  function calculateLayerAspectRatio({
    layers: [{ corners }],
    photoWidthPx,
    photoHeightPx,
  }) {
    return (
      ((corners[2].x - corners[0].x) * photoWidthPx) /
      ((corners[2].y - corners[0].y) * photoHeightPx)
    );
  }

  it('keeps styles and products', () => {
    expect(reuseOnPhoto().layers[0]).toMatchObject({
      templateId: 'eyelet',
      productSnapshots: layer.productSnapshots,
    });
  });

  it('drops the measurements and the mask of the old room', () => {
    expect(reuseOnPhoto().layers[0]).toMatchObject({
      isWidthMeasured: false,
      maskKey: null,
    });
  });

  it('drops the customer', () => {
    expect(reuseOnPhoto().customerId).toBeNull();
  });

  it('keeps the shape of a layer on a photo of any proportions', async () => {
    const sides = fc.integer({ min: 200, max: 2400 });
    await fc.assert(
      fc.property(sides, sides, (widthPx, heightPx) => {
        expect(
          calculateLayerAspectRatio(reuseOnPhoto(widthPx, heightPx)),
        ).toBeCloseTo(calculateLayerAspectRatio(source));
      }),
      { seed: 1 },
    );
  });
});
