import { buildLocalRecord } from '../../../testing/factories/localRecord';
import { buildOrderData, buildSpace } from '../../../testing/factories/order';
import { listOrderDestinations } from '../orderDestinations';

const ROOM_SPACE = buildSpace({ schemeId: 'option-a' });
const ROOM_ORDER = buildLocalRecord(
  'order',
  buildOrderData({ spaces: [ROOM_SPACE] }),
);
const OTHER_ORDER = buildLocalRecord('order', buildOrderData());

const listDestinations = (...orders) =>
  listOrderDestinations({ orders, roomSchemeIds: ['option-a', 'option-b'] });

describe('listOrderDestinations', () => {
  it('offers a draft that does not have the room', () => {
    expect(listDestinations({ order: OTHER_ORDER, status: 'draft' })).toEqual([
      { order: OTHER_ORDER },
    ]);
  });

  it('does not add a room to a confirmed order', () => {
    expect(
      listDestinations({ order: OTHER_ORDER, status: 'confirmed' }),
    ).toEqual([]);
  });

  it('offers only the replacement when an open order has the room', () => {
    const destinations = listDestinations(
      { order: OTHER_ORDER, status: 'draft' },
      { order: ROOM_ORDER, status: 'confirmed' },
    );

    expect(destinations).toEqual([
      { order: ROOM_ORDER, replacedSpace: ROOM_SPACE },
    ]);
  });

  it('ignores a cancelled order that has the room', () => {
    expect(
      listDestinations({ order: ROOM_ORDER, status: 'cancelled' }),
    ).toEqual([]);
  });
});
