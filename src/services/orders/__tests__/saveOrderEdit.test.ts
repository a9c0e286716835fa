import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import {
  buildItemLine,
  buildOrderData,
  buildSpace,
} from '../../../testing/factories/order';
import { insertSpace } from '../../../domain/orders/orderEdits';
import { saveOrderEdit } from '../saveOrderEdit';

let recordStore;
let orderId;

beforeEach(async () => {
  ({ recordStore } = await createTestAccountServices());
  ({ id: orderId } = await recordStore.createRecord('order', buildOrderData()));
});

const addSpace = space =>
  saveOrderEdit(recordStore, orderId, order => insertSpace(order, space));
const listSpaceNames = () =>
  recordStore.getRecord('order', orderId).data.spaces.map(({ name }) => name);

it('keeps a write that has started but not reached the disk', async () => {
  recordStore.updateRecord('order', orderId, {
    spaces: [buildSpace({ name: 'Study' })],
  });

  await addSpace(buildSpace({ name: 'Bedroom' }));

  expect(listSpaceNames()).toEqual(['Study', 'Bedroom']);
});

it('saves nothing in a closed order', async () => {
  await recordStore.saveRecord('orderStatus', orderId, { status: 'closed' });

  await addSpace(buildSpace({ name: 'Bedroom' }));

  expect(listSpaceNames()).toEqual(['Living room']);
});

it.each([
  ['accepts', 'one-byte', 'a', null],
  ['refuses', 'three-byte', '王', { reason: 'tooLarge' }],
])(
  '%s 400 notes of 200 %s characters',
  async (_outcome, _width, character, expectedRefusal) => {
    const itemLines = Array.from({ length: 400 }, () =>
      buildItemLine({ note: character.repeat(200) }),
    );

    expect(await addSpace(buildSpace({ itemLines }))).toEqual(expectedRefusal);
  },
);
