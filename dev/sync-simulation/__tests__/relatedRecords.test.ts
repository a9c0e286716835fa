import {
  buildOrderData,
  buildPaymentData,
  buildSpace,
} from '../../../src/testing/factories/order';
import { createSyncedCustomer } from './customers';
import { createSyncedRecord, syncInOrder } from './twoDevices';

jest.useFakeTimers();

it('keeps the payments of two offline devices', async () => {
  const { phone, tablet, id } = await createSyncedRecord(
    'order',
    buildOrderData(),
  );
  const payment = buildPaymentData({ orderId: id, amount: '3000' });
  await phone.stores.recordStore.createRecord('payment', payment);
  await tablet.stores.recordStore.createRecord('payment', payment);

  await syncInOrder(phone, tablet, phone);

  expect(phone.stores.recordStore.getChildRecords('payment', id)).toHaveLength(
    2,
  );
});

it('keeps a payment deleted despite a later edit', async () => {
  const { phone, tablet, editRecord, deleteRecord, getRecord } =
    await createSyncedRecord('payment', buildPaymentData());
  await deleteRecord(tablet);
  await editRecord(phone, { note: 'Deposit' });

  await syncInOrder(tablet, phone);

  expect(getRecord(phone).deleted).toBe(true);
  expect(phone.stores.supersededEditStore.getEdits()).toEqual([]);
});

it('keeps an order that was added for a customer whom another device deleted', async () => {
  const { phone, tablet, id, deleteRecord, getRecord } =
    await createSyncedCustomer();
  await phone.stores.recordStore.createRecord(
    'order',
    buildOrderData({ customerId: id }),
  );
  await deleteRecord(tablet);

  await syncInOrder(phone, tablet);

  expect(tablet.stores.recordStore.getChildRecords('order', id)).toHaveLength(
    1,
  );
  expect(getRecord(tablet)).toMatchObject({
    deleted: true,
    data: { name: 'Original' },
  });
});

it('keeps a status move and a concurrent edit of the lines', async () => {
  const { phone, tablet, id, editRecord, getRecord } = await createSyncedRecord(
    'order',
    buildOrderData(),
  );
  await phone.stores.recordStore.saveRecord('orderStatus', id, {
    status: 'confirmed',
  });
  await editRecord(tablet, { spaces: [buildSpace({ name: 'Study' })] });

  await syncInOrder(phone, tablet, phone);

  expect(getRecord(phone).data.spaces).toMatchObject([{ name: 'Study' }]);
  expect(
    tablet.stores.recordStore.getRecord('orderStatus', id).data.status,
  ).toBe('confirmed');
});
