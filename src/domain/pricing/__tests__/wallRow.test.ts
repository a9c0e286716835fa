import { buildWallLine } from '../../../testing/factories/order';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { priceWallRow } from '../wallRow';

const WALLPAPER = buildProductSnapshot({
  category: 'wallpaper',
  unit: 'roll',
  price: '120',
  rollWidthM: '0.53',
  rollLengthM: '10',
});
const WALL_CLOTH = buildProductSnapshot({
  category: 'wallCloth',
  rollWidthM: '2.8',
});

const priceWall = overrides =>
  priceWallRow(buildWallLine({ product: WALLPAPER, ...overrides }), 'USD');

describe('priceWallRow', () => {
  it('prices wallpaper by the roll', () => {
    expect(priceWall({})).toMatchObject({
      quantity: '3',
      amount: '360.00',
      warning: null,
    });
  });

  it('warns when a roll leaves nothing for trimming', () => {
    expect(priceWall({ wallHeightM: '2.5' })).toMatchObject({
      quantity: '2',
      warning: 'noTrimmingMargin',
    });
  });

  it('accepts exactly 0.05 m of trim per strip', () => {
    expect(priceWall({ wallHeightM: '2.45' }).warning).toBeNull();
  });

  it('drops the trimming warning once a roll is added', () => {
    expect(
      priceWall({ wallHeightM: '2.5', quantityOverride: '3' }).warning,
    ).toBeNull();
  });

  it('blocks a wall that is higher than the roll', () => {
    expect(priceWall({ wallHeightM: '11' })).toMatchObject({
      blocker: 'wallHigherThanRoll',
      amount: null,
    });
  });

  it('prices a typed quantity when the calculation is blocked', () => {
    expect(priceWall({ wallHeightM: '11', quantityOverride: '9' }).amount).toBe(
      '1080.00',
    );
  });

  it.each([
    ['m', '4.1'],
    ['m2', '11.48'],
  ])('measures wall cloth priced per %s', (unit, quantity) => {
    expect(priceWall({ product: { ...WALL_CLOTH, unit } })).toMatchObject({
      unit,
      quantity,
    });
  });

  it('warns when the wall is higher than the cloth', () => {
    expect(priceWall({ product: WALL_CLOTH, wallHeightM: '3' }).warning).toBe(
      'wallHigherThanCloth',
    );
  });
});
