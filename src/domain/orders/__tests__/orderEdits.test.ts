import {
  buildCurtainLine,
  buildCurtainPart,
  buildItemLine,
  buildOrderData,
  buildSpace,
} from '../../../testing/factories/order';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { getOrderReference } from '../createOrder';
import { fillComputedFields, insertLine, removeLine } from '../orderEdits';

describe('insertLine', () => {
  it('restores a removed line at its index', () => {
    const itemLines = [buildItemLine(), buildItemLine(), buildItemLine()];
    const space = buildSpace({ curtainLines: [buildCurtainLine()], itemLines });
    const order = buildOrderData({ spaces: [space] });

    const restored = insertLine(removeLine(order, itemLines[1].id), {
      spaceId: space.id,
      line: { kind: 'item', line: itemLines[1] },
      index: 2,
    });

    expect(restored).toEqual(order);
  });
});

describe('fillComputedFields', () => {
  const fillCurtainLine = line =>
    fillComputedFields(
      buildOrderData({ spaces: [buildSpace({ curtainLines: [line] })] }),
    ).spaces[0].curtainLines[0];

  it('stores the metres and amount of a curtain line', () => {
    const line = buildCurtainLine({
      parts: [buildCurtainPart({ product: buildProductSnapshot() })],
    });

    expect(fillCurtainLine(line)).toMatchObject({
      computedMetres: '15',
      amount: '720.00',
    });
  });

  it('stores no amount for a blocked line', () => {
    expect(
      fillCurtainLine(buildCurtainLine({ amount: '720.00' })).amount,
    ).toBeNull();
  });
});

describe('getOrderReference', () => {
  it('joins the creation date and four characters of the id', () => {
    expect(
      getOrderReference({
        id: '0b9f6c1e-5d0a-4c57-9a55-7d1e0c413f2a',
        createdOn: '2027-01-09',
      }),
    ).toBe('270109-3F2A');
  });
});
