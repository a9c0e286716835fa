import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildLocalRecord } from '../../../testing/factories/localRecord';
import {
  buildProductData,
  buildProductSnapshot,
} from '../../../testing/factories/product';
import { buildSettings } from '../../../testing/factories/settings';
import {
  buildHardFinishLayer,
  buildPanelLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { createRectangleQuad } from '../../geometry';
import { estimateLayer, estimateScheme } from '../estimate';

const settings = buildSettings();
const LINEN = buildProductSnapshot();
const VELVET = buildProductSnapshot({ name: 'Ruby velvet' });
const FLOORING = buildProductSnapshot({ category: 'flooring', unit: 'm2' });
const LEATHER = buildProductSnapshot({ category: 'panelFinish', unit: 'm2' });
const LIBRARY_LINEN = { ...LINEN, libraryItemId: LINEN.productId, price: null };
const WHOLE_PHOTO = createRectangleQuad({ x: 0, y: 0, width: 1, height: 1 });

const estimateLayers = (...layers) => estimateScheme({ layers, settings });
const listQuantities = (...layers) =>
  estimateLayers(...layers).rows.map(row => row.quantity);
const buildLinenCurtain = overrides =>
  buildCurtainLayer({ productSnapshots: [LINEN, VELVET], ...overrides });

describe('estimateScheme', () => {
  it('includes tax in the total', () => {
    const estimate = estimateScheme({
      layers: [buildLinenCurtain({})],
      settings: buildSettings({ taxRate: '0.1' }),
    });

    expect(estimate).toMatchObject({ subtotal: '720.00', total: '792.00' });
  });

  it.each([
    [true, false],
    [false, true],
  ])(
    'maps isHeightMeasured %s to isApproximate %s',
    (isHeightMeasured, expected) => {
      expect(
        estimateLayers(buildLinenCurtain({ isHeightMeasured })).isApproximate,
      ).toBe(expected);
    },
  );

  it.each(['isHidden', 'isExcludedFromQuote'])(
    'omits a layer with %s',
    flag => {
      expect(estimateLayers(buildLinenCurtain({ [flag]: true })).rows).toEqual(
        [],
      );
    },
  );

  it('counts a library item as unpriced', () => {
    expect(
      estimateLayers(buildCurtainLayer({ productSnapshots: [LIBRARY_LINEN] })),
    ).toMatchObject({ total: '0.00', unpricedCount: 1 });
  });

  it('prices a library item from the copy among the products', () => {
    const layers = [buildCurtainLayer({ productSnapshots: [LIBRARY_LINEN] })];
    const copy = buildLocalRecord(
      'product',
      buildProductData({ libraryItemId: LINEN.productId, price: '10' }),
    );

    expect(
      estimateScheme({ layers, settings, products: [copy] }),
    ).toMatchObject({ total: '150.00', unpricedCount: 0 });
  });

  it('sums two borders of one fabric into one row', () => {
    const border = { productId: VELVET.productId, widthShare: '0.1' };
    const layer = buildLinenCurtain({
      params: { verticalBands: [border, { widthShare: '0.8' }, border] },
    });

    expect(estimateLayers(layer).rows).toMatchObject([
      { role: 'main', quantity: '12.0', working: { panelCount: 4 } },
      { role: 'join', quantity: '3.0', working: { panelCount: 1 } },
    ]);
  });

  it('makes no row for a horizontal band of the main fabric', () => {
    const layer = buildLinenCurtain({
      params: { horizontalBand: { edge: 'bottom', heightM: '0.4' } },
    });

    expect(listQuantities(layer)).toEqual(['15.0']);
  });

  it.each([
    [
      'vertical',
      [
        ['1', '2.6'],
        ['3', '2.6'],
      ],
    ],
    [
      'horizontal',
      [
        ['4', '0.65'],
        ['4', '1.95'],
      ],
    ],
  ])(
    'makes a line for each product of a wall with %s bands',
    (bandDirection, expectedSizes) => {
      const bands = [
        { productId: LINEN.productId, share: '0.25' },
        { productId: VELVET.productId, share: '0.75' },
      ];
      const layer = buildWallLayer({
        productSnapshots: [LINEN, VELVET],
        params: { bands, bandDirection },
      });

      const sizes = estimateLayers(layer).lines.map(({ line }) => [
        line.wallWidthM,
        line.wallHeightM,
      ]);

      expect(sizes).toEqual(expectedSizes);
    },
  );

  it('adds 10% waste to a floor of 100 m² seen in perspective', () => {
    const corners = [
      { x: 0.31, y: 0.57 },
      { x: 0.73, y: 0.59 },
      { x: 1.27, y: 1.03 },
      { x: -0.19, y: 0.97 },
    ];
    const layer = buildHardFinishLayer({
      corners,
      widthM: '10',
      heightM: '10',
      productSnapshots: [FLOORING],
    });

    expect(listQuantities(layer)).toEqual(['110.0']);
  });

  it('subtracts only the part of overlapping cut-outs that lies inside the outline', () => {
    const cutouts = [
      createRectangleQuad({ x: 0.2, y: 0.5, width: 0.2, height: 0.9 }),
      createRectangleQuad({ x: 0.3, y: 0.5, width: 0.2, height: 0.5 }),
    ];
    const layer = buildHardFinishLayer({
      kind: 'featureWall',
      corners: WHOLE_PHOTO,
      widthM: '10',
      heightM: '10',
      productSnapshots: [LEATHER],
      params: { cutouts },
    });

    expect(listQuantities(layer)).toEqual(['85.0']);
  });

  it('measures a sloped outline that a cut-out crosses', () => {
    const layer = buildPanelLayer({
      corners: WHOLE_PHOTO,
      points: [
        { x: 0, y: 0 },
        { x: 1, y: 1 },
        { x: 0, y: 1 },
      ],
      widthM: '10',
      heightM: '10',
      productSnapshots: [LEATHER],
      params: {
        cutouts: [createRectangleQuad({ x: 0.4, y: 0, width: 0.2, height: 1 })],
      },
    });

    expect(listQuantities(layer)).toEqual(['40.0']);
  });

  it.each([
    ['border', ['4.8', '5.6']],
    ['sides', ['7.8', '2.6']],
  ])('divides a combined panel with the %s layout', (layout, expected) => {
    const suede = buildProductSnapshot({ category: 'panelFinish', unit: 'm2' });
    const surround = {
      productId: suede.productId,
      shape: 'square',
      gridSizeM: 0.3,
      layout,
      widthM: 0.5,
    };

    expect(
      listQuantities(
        buildPanelLayer({
          productSnapshots: [LEATHER, suede],
          params: { surround },
        }),
      ),
    ).toEqual(expected);
  });

  it('leaves the quantity of a surface in another unit to the user', () => {
    const layer = buildHardFinishLayer({
      productSnapshots: [{ ...FLOORING, unit: 'piece' }],
    });

    expect(estimateLayers(layer).rows).toMatchObject([
      { blocker: 'missingQuantity' },
    ]);
  });

  it('counts the placed copies of a piece of furniture in one row', () => {
    const chair = buildProductSnapshot({
      category: 'furniture',
      unit: 'piece',
    });
    const layer = {
      ...buildWallLayer(),
      kind: 'furniture',
      productSnapshots: [chair],
      params: { productId: chair.productId },
    };

    expect(listQuantities(layer, layer, { ...layer, isHidden: true })).toEqual([
      '2',
    ]);
  });
});

describe('estimateLayer', () => {
  it('prices a layer that is display only', () => {
    const layer = buildLinenCurtain({ isExcludedFromQuote: true });

    expect(estimateLayer({ layer, settings }).total).toBe('720.00');
  });
});
