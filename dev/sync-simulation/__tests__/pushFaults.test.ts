import { ApiError } from '../../../src/services/api/ApiError';
import { buildSchemeData } from '../../../src/testing/factories/scheme';
import {
  createCustomers,
  getPendingNames,
  createSyncedCustomer,
} from './customers';
import {
  interceptNextResponse,
  createSyncedRecord,
  syncInOrder,
  syncWithLostResponse,
} from './twoDevices';

jest.useFakeTimers();

it('sends an edit made while its push is in flight in the next push', async () => {
  const { phone, tablet, editRecord, getNames } = await createSyncedCustomer();
  await editRecord(phone, { name: 'First' });
  interceptNextResponse(phone, () => editRecord(phone, { name: 'Second' }));

  await syncInOrder(phone, tablet);

  expect(getNames(tablet)).toEqual(['Second']);
});

it('leaves only the invalid record of a batch pending, with the reason', async () => {
  const { phone } = await createSyncedCustomer();
  await createCustomers(phone, ['Ines', '', 'Owen']);

  await phone.syncRecords();

  expect(phone.stores.database.getPendingEntries()).toMatchObject([
    { record: { data: { name: '' } }, error: { code: 'recordInvalid' } },
  ]);
});

it('clears the other records of a batch that has a conflict', async () => {
  const { phone, tablet, editRecord } = await createSyncedRecord(
    'scheme',
    buildSchemeData(),
  );
  await editRecord(tablet, { name: 'Linen' });
  await editRecord(phone, { name: 'Velvet' });
  await createCustomers(phone, ['Ines']);

  await syncInOrder(tablet, phone);

  expect(phone.stores.recordStore.getRecords('customer')).toMatchObject([
    { isPending: false },
  ]);
});

it('pushes a rejected record once it is corrected', async () => {
  const { phone, tablet, editRecord, getNames } = await createSyncedCustomer();
  await editRecord(phone, { name: '' });
  await phone.syncRecords();

  await editRecord(phone, { name: 'Ines' });
  await syncInOrder(phone, tablet);

  expect(getNames(tablet)).toEqual(['Ines']);
});

it('halves the batch after a timeout', async () => {
  const { phone } = await createSyncedCustomer();
  const pushRecords = jest.spyOn(phone.api, 'pushRecords');
  await createCustomers(phone, ['A', 'B', 'C', 'D']);
  await syncWithLostResponse(phone);

  await phone.syncRecords();

  expect(pushRecords.mock.calls.map(([{ records }]) => records.length)).toEqual(
    [4, 2, 2],
  );
});

it('isolates a record that gets 413 on its own', async () => {
  const { server, phone } = await createSyncedCustomer();
  phone.api.pushRecords = async request => {
    if (request.records.some(record => record.data.name === 'Oversized')) {
      throw new ApiError(413, 'bodyTooLarge');
    }
    return server.pushRecords(request);
  };
  await createCustomers(phone, ['A', 'Oversized', 'B', 'C']);

  await phone.syncRecords();

  expect(getPendingNames(phone)).toEqual(['Oversized']);
});

it('pushes again what a server lost in a restore from backup', async () => {
  const { server, phone, tablet, editRecord, getNames } =
    await createSyncedCustomer();
  const restoreBackup = server.createBackup();
  await editRecord(phone, { name: 'Edited' });
  await createCustomers(phone, ['Added']);
  await phone.syncRecords();
  restoreBackup();

  await syncInOrder(phone, tablet);

  expect(getNames(tablet)).toEqual(['Added', 'Edited']);
});
