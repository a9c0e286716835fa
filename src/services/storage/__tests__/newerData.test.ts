import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import {
  buildCurtainLine,
  buildOrderData,
  buildSpace,
} from '../../../testing/factories/order';
import {
  buildProductData,
  buildProductSnapshot,
} from '../../../testing/factories/product';
import { buildSchemeData } from '../../../testing/factories/scheme';
import {
  buildHardFinishLayer,
  buildPanelLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { openStores } from '../../../testing/openStores';

describe('unknown fields', () => {
  it('keeps a top-level field when the whole record is replaced', async () => {
    const { recordStore } = await openStores();
    const { id } = await recordStore.createRecord(
      'product',
      buildProductData({ fireRating: 'B1' }),
    );

    const { data } = await recordStore.saveRecord(
      'product',
      id,
      buildProductData({ name: 'Velvet' }),
    );

    expect(data).toMatchObject({ name: 'Velvet', fireRating: 'B1' });
  });

  it('keeps a nested field with its item when a list is rebuilt in another order', async () => {
    const { recordStore } = await openStores();
    const line = buildCurtainLine();
    const space = buildSpace({ curtainLines: [{ ...line, motor: 'left' }] });
    const { id } = await recordStore.createRecord(
      'order',
      buildOrderData({ spaces: [space] }),
    );

    const { data } = await recordStore.updateRecord('order', id, {
      spaces: [
        buildSpace(),
        { ...space, curtainLines: [buildCurtainLine(), line] },
      ],
    });

    expect(data.spaces[1].curtainLines.map(({ motor }) => motor)).toEqual([
      undefined,
      'left',
    ]);
  });
});

describe('unknown enum values', () => {
  it('leaves a scheme with known layers writable', async () => {
    const { recordStore } = await openStores();
    const layers = [
      buildCurtainLayer(),
      buildWallLayer(),
      buildPanelLayer(),
      buildHardFinishLayer(),
    ];

    const scheme = await recordStore.createRecord(
      'scheme',
      buildSchemeData({ layers }),
    );

    expect(scheme.isReadOnly).toBe(false);
  });

  it.each([
    ['layer kind', { kind: 'skylight' }],
    ['curtain style', { templateId: 'goblet' }],
    [
      'snapshot unit',
      { productSnapshots: [buildProductSnapshot({ unit: 'yard' })] },
    ],
  ])(
    'makes a scheme with an unknown %s read-only',
    async (_name, layerFields) => {
      const { recordStore } = await openStores();
      const layers = [{ ...buildCurtainLayer(), ...layerFields }];

      const scheme = await recordStore.createRecord(
        'scheme',
        buildSchemeData({ layers }),
      );

      expect(scheme.isReadOnly).toBe(true);
    },
  );

  it('refuses to edit a read-only record', async () => {
    const { recordStore } = await openStores();
    const { id } = await recordStore.createRecord(
      'product',
      buildProductData({ category: 'rug' }),
    );

    await expect(
      recordStore.updateRecord('product', id, { price: '1' }),
    ).rejects.toThrow('read-only');
  });
});
