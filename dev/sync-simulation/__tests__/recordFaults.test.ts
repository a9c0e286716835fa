import { ApiError } from '../../../src/services/api/ApiError';
import { buildCustomerData } from '../../../src/testing/factories/customer';
import {
  buildOrderData,
  buildPaymentData,
  buildSpace,
} from '../../../src/testing/factories/order';
import { buildSchemeData } from '../../../src/testing/factories/scheme';
import { throwTimeout } from '../SimulatedDevice';
import {
  interceptNextResponse,
  shareRecord,
  syncInOrder,
  syncWithLostResponse,
} from './twoDevices';

jest.useFakeTimers();

const DAY_MS = 86_400_000;

function shareCustomer(options) {
  return shareRecord(
    'customer',
    buildCustomerData({ name: 'Original' }),
    options,
  );
}

function createCustomers(device, names) {
  return device.stores.recordStore.saveRecords(
    names.map(name => ({
      type: 'customer',
      data: buildCustomerData({ name }),
    })),
  );
}

function getPendingNames(device) {
  return device.stores.database
    .getPendingEntries()
    .map(entry => entry.record.data.name);
}

describe('push', () => {
  it('sends an edit made while its push is in flight in the next push', async () => {
    const { phone, tablet, editRecord, getNames } = await shareCustomer();
    await editRecord(phone, { name: 'First' });
    interceptNextResponse(phone, () => editRecord(phone, { name: 'Second' }));

    await syncInOrder(phone, tablet);

    expect(getNames(tablet)).toEqual(['Second']);
  });

  it('leaves only the invalid record of a batch pending, with the reason', async () => {
    const { phone } = await shareCustomer();
    await createCustomers(phone, ['Ines', '', 'Owen']);

    await phone.syncRecords();

    expect(phone.stores.database.getPendingEntries()).toMatchObject([
      { record: { data: { name: '' } }, error: { code: 'recordInvalid' } },
    ]);
  });

  it('clears the other records of a batch that has a conflict', async () => {
    const { phone, tablet, editRecord } = await shareRecord(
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
    const { phone, tablet, editRecord, getNames } = await shareCustomer();
    await editRecord(phone, { name: '' });
    await phone.syncRecords();

    await editRecord(phone, { name: 'Ines' });
    await syncInOrder(phone, tablet);

    expect(getNames(tablet)).toEqual(['Ines']);
  });

  it('halves the batch after a timeout', async () => {
    const { phone } = await shareCustomer();
    const pushRecords = jest.spyOn(phone.api, 'pushRecords');
    await createCustomers(phone, ['A', 'B', 'C', 'D']);
    await syncWithLostResponse(phone);

    await phone.syncRecords();

    expect(
      pushRecords.mock.calls.map(([{ records }]) => records.length),
    ).toEqual([4, 2, 2]);
  });

  it('isolates a record that gets 413 on its own', async () => {
    const { server, phone } = await shareCustomer();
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
});

describe('pull', () => {
  it('resumes an interrupted pull after a restart', async () => {
    const { phone, tablet, getNames } = await shareCustomer({ pageSize: 2 });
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
    const { phone, tablet, editRecord } = await shareCustomer();
    await editRecord(phone, { name: 'Remote' });
    interceptNextResponse(tablet, () => editRecord(tablet, { name: 'Local' }));

    await syncInOrder(phone, tablet);

    expect(getPendingNames(tablet)).toEqual(['Local']);
  });

  it('stores a child that arrives before its parent', async () => {
    const orderId = crypto.randomUUID();
    const { phone, tablet, id } = await shareRecord(
      'payment',
      buildPaymentData({ orderId }),
    );
    await phone.stores.recordStore.saveRecord(
      'order',
      orderId,
      buildOrderData(),
    );

    await syncInOrder(phone, tablet);

    expect(
      tablet.stores.recordStore.getChildRecords('payment', orderId),
    ).toMatchObject([{ id }]);
  });

  it('stores a record of an unknown type', async () => {
    const { server, tablet } = await shareCustomer();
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
});

describe('last write wins', () => {
  it.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])(
    'keeps the later edit, and the earlier one as restorable, when the %s syncs first',
    async (firstName, secondName) => {
      const scenario = await shareCustomer();
      await scenario.editRecord(scenario.phone, { name: 'Earlier' });
      await scenario.editRecord(scenario.tablet, { name: 'Later' });

      await syncInOrder(
        scenario[firstName],
        scenario[secondName],
        scenario[firstName],
      );

      expect(scenario.getNames(scenario.phone)).toEqual(['Later']);
      expect(
        scenario[secondName].stores.supersededEditStore.getEdits(),
      ).toMatchObject([{ record: { data: { name: 'Earlier' } } }]);
    },
  );

  async function supersedePhoneEdit() {
    const scenario = await shareCustomer();
    await scenario.editRecord(scenario.phone, { name: 'Earlier' });
    await scenario.editRecord(scenario.tablet, { name: 'Later' });
    await syncInOrder(scenario.tablet, scenario.phone);
    return {
      ...scenario,
      editStore: scenario.phone.stores.supersededEditStore,
    };
  }

  it('syncs a restored edit to the other device', async () => {
    const { phone, tablet, editStore, getNames } = await supersedePhoneEdit();

    await editStore.restoreEdit(editStore.getEdits()[0]);
    await syncInOrder(phone, tablet);

    expect(getNames(tablet)).toEqual(['Earlier']);
  });

  it('keeps the edit that a restore replaces as restorable', async () => {
    const { editStore } = await supersedePhoneEdit();

    await editStore.restoreEdit(editStore.getEdits()[0]);

    expect(editStore.getEdits()).toMatchObject([
      { record: { data: { name: 'Later' } } },
    ]);
  });

  it.each([
    [29, 1],
    [31, 0],
  ])(
    'after %i days keeps %i replaced edits',
    async (dayCount, expectedCount) => {
      const { editStore } = await supersedePhoneEdit();

      await editStore.removeExpiredEdits(
        new Date(Date.now() + dayCount * DAY_MS).toISOString(),
      );

      expect(editStore.getEdits()).toHaveLength(expectedCount);
    },
  );

  it('applies a deletion that is later than an edit', async () => {
    const { phone, tablet, editRecord, deleteRecord, getNames } =
      await shareCustomer();
    await editRecord(phone, { name: 'Edited' });
    await deleteRecord(tablet);

    await syncInOrder(tablet, phone);

    expect(getNames(phone)).toEqual([]);
  });

  it('applies an edit that is later than a deletion', async () => {
    const { phone, tablet, editRecord, deleteRecord, getNames } =
      await shareCustomer();
    await deleteRecord(tablet);
    await editRecord(phone, { name: 'Edited' });

    await syncInOrder(tablet, phone, tablet);

    expect(getNames(tablet)).toEqual(['Edited']);
  });

  it.each([-1_000, -0.25, 0.25, 1_000])(
    'applies sequential edits with a clock that is %d days off',
    async dayCount => {
      const { phone, tablet, editRecord, getRecord } = await shareCustomer();
      phone.clockSkewMs = dayCount * DAY_MS;

      await editRecord(phone, { name: 'Ines' });
      await syncInOrder(phone, tablet);
      await editRecord(tablet, { phone: '0123' });
      await syncInOrder(tablet, phone);

      expect(getRecord(phone).data).toMatchObject({
        name: 'Ines',
        phone: '0123',
      });
      expect(Date.parse(getRecord(phone).updatedAt)).toBeLessThanOrEqual(
        Date.now(),
      );
    },
  );

  it('orders concurrent edits by server time once a device has measured its skew', async () => {
    const { phone, tablet, editRecord, getNames } = await shareCustomer();
    phone.clockSkewMs = DAY_MS;
    await phone.syncRecords();
    await editRecord(phone, { name: 'Earlier' });
    await editRecord(tablet, { name: 'Later' });

    await syncInOrder(tablet, phone);

    expect(getNames(phone)).toEqual(['Later']);
  });
});

describe('separate records', () => {
  it('keeps the payments of two offline devices', async () => {
    const { phone, tablet, id } = await shareRecord('order', buildOrderData());
    const payment = buildPaymentData({ orderId: id, amount: '3000' });
    await phone.stores.recordStore.createRecord('payment', payment);
    await tablet.stores.recordStore.createRecord('payment', payment);

    await syncInOrder(phone, tablet, phone);

    expect(
      phone.stores.recordStore.getChildRecords('payment', id),
    ).toHaveLength(2);
  });

  it('keeps a payment deleted despite a later edit', async () => {
    const { phone, tablet, editRecord, deleteRecord, getRecord } =
      await shareRecord('payment', buildPaymentData());
    await deleteRecord(tablet);
    await editRecord(phone, { note: 'Deposit' });

    await syncInOrder(tablet, phone);

    expect(getRecord(phone).deleted).toBe(true);
    expect(phone.stores.supersededEditStore.getEdits()).toEqual([]);
  });

  it('keeps an order that was added for a customer whom another device deleted', async () => {
    const { phone, tablet, id, deleteRecord, getRecord } =
      await shareCustomer();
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
    const { phone, tablet, id, editRecord, getRecord } = await shareRecord(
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
});

it('pushes again what a server lost in a restore from backup', async () => {
  const { server, phone, tablet, editRecord, getNames } = await shareCustomer();
  const restoreBackup = server.createBackup();
  await editRecord(phone, { name: 'Edited' });
  await createCustomers(phone, ['Added']);
  await phone.syncRecords();
  restoreBackup();

  await syncInOrder(phone, tablet);

  expect(getNames(tablet)).toEqual(['Added', 'Edited']);
});
