import { buildItemLine } from '../../../testing/factories/order';
import { applyItemValues, getItemValues } from '../itemValues';

const ESTIMATED_FLOOR = buildItemLine({
  layerId: 'floor',
  unit: 'm2',
  quantity: '24.2',
  isSizeEstimated: true,
});

const editItem = (line, changes) =>
  applyItemValues(line, { ...getItemValues(line), ...changes });

describe('applyItemValues', () => {
  it('stores a typed quantity as an override of the calculated one', () => {
    expect(editItem(ESTIMATED_FLOOR, { quantity: '30' })).toMatchObject({
      quantity: '24.2',
      quantityOverride: '30',
      isSizeEstimated: false,
    });
  });

  it('keeps an area estimated when only the price changes', () => {
    expect(editItem(ESTIMATED_FLOOR, { unitPrice: '55' }).isSizeEstimated).toBe(
      true,
    );
  });

  it('replaces the quantity of a free-text item', () => {
    expect(editItem(buildItemLine(), { quantity: '4' })).toMatchObject({
      quantity: '4',
      quantityOverride: null,
    });
  });
});
