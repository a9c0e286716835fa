import {
  buildOrderData,
  buildPaymentData,
} from '../../../src/testing/factories/order';
import { throwTimeout } from '../SimulatedDevice';
import {
  createCustomers,
  getPendingNames,
  createSyncedCustomer,
} from './customers';
import {
  interceptNextResponse,
  createSyncedRecord,
  syncInOrder,
} from './twoDevices';

jest.useFakeTimers();

it('resumes an interrupted pull after a restart', async () => {
  const { phone, tablet, getNames } = await createSyncedCustomer({
    pageSize: 2,
  });
  await createCustomers(phone, ['A', 'B', 'C']);
  await phone.syncRecords();
  interceptNextResponse(tablet, () =>
    interceptNextResponse(tablet, throwTimeout),
  );
  await expect(tablet.syncRecords()).rejects.toThrow();
  await tablet.restart();
  const pullRecords = jest.spyOn(tablet.api, 'pullRecords');

  await tablet.syncRecords();

  expect(getNames(tablet)).toEqual(['A', 'B', 'C', 'Original']);
  expect(pullRecords).toHaveBeenCalledTimes(1);
});

it('does not replace an edit made while the page is in flight', async () => {
  const { phone, tablet, editRecord } = await createSyncedCustomer();
  await editRecord(phone, { name: 'Remote' });
  interceptNextResponse(tablet, () => editRecord(tablet, { name: 'Local' }));

  await syncInOrder(phone, tablet);

  expect(getPendingNames(tablet)).toEqual(['Local']);
});

it('stores a child that arrives before its parent', async () => {
  const orderId = crypto.randomUUID();
  const { phone, tablet, id } = await createSyncedRecord(
    'payment',
    buildPaymentData({ orderId }),
  );
  await phone.stores.recordStore.saveRecord('order', orderId, buildOrderData());

  await syncInOrder(phone, tablet);

  expect(
    tablet.stores.recordStore.getChildRecords('payment', orderId),
  ).toMatchObject([{ id }]);
});

it('stores a record of an unknown type', async () => {
  const { server, tablet } = await createSyncedCustomer();
  const record = { ...server.getRecords()[0], type: 'appointment' };
  tablet.api.pullRecords = async query => ({
    ...server.pullRecords(query),
    records: [record],
  });

  await tablet.syncRecords();
  await tablet.restart();

  expect(
    tablet.stores.database.getEntry('appointment', record.id).record,
  ).toEqual(record);
});
