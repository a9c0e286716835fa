import { buildCustomerData } from '../../../testing/factories/customer';
import { buildPaymentData } from '../../../testing/factories/order';
import { buildProductData } from '../../../testing/factories/product';
import { buildSettings } from '../../../testing/factories/settings';
import { openStores } from '../../../testing/openStores';
import { LocalValueStore } from '../LocalValueStore';
import { StorageFormatError } from '../storageFormat';

const IMAGE_KEY = `${'b'.repeat(64)}.jpg`;

describe('saving', () => {
  it('keeps a record, still pending, across a restart', async () => {
    const { recordStore, storage } = await openStores();
    const customer = await recordStore.createRecord(
      'customer',
      buildCustomerData(),
    );

    const restarted = await openStores(storage);

    expect(restarted.recordStore.getRecords('customer')).toEqual([
      { ...customer, isPending: true },
    ]);
  });

  it('applies concurrent updates to different fields', async () => {
    const { recordStore } = await openStores();
    const { id } = await recordStore.createRecord(
      'customer',
      buildCustomerData(),
    );

    await Promise.all([
      recordStore.updateRecord('customer', id, { phone: '0123' }),
      recordStore.updateRecord('customer', id, { type: 'key' }),
    ]);

    expect(recordStore.getRecord('customer', id).data).toMatchObject({
      phone: '0123',
      type: 'key',
    });
  });

  it('removes a field that is set to undefined', async () => {
    const { recordStore } = await openStores();
    const { id } = await recordStore.createRecord(
      'customer',
      buildCustomerData({ phone: '0123' }),
    );

    const { data } = await recordStore.updateRecord('customer', id, {
      phone: undefined,
    });

    expect(data).not.toHaveProperty('phone');
  });

  it('writes nothing when no field changed', async () => {
    const { recordStore, storage } = await openStores();
    const { id, data } = await recordStore.createRecord(
      'customer',
      buildCustomerData(),
    );
    const setMany = jest.spyOn(storage, 'setMany');

    await recordStore.updateRecord('customer', id, { ...data });

    expect(setMany).not.toHaveBeenCalled();
  });

  it('rejects a failed write and keeps the previous data', async () => {
    const { recordStore, storage } = await openStores();
    const customer = await recordStore.createRecord(
      'customer',
      buildCustomerData(),
    );
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(
      recordStore.updateRecord('customer', customer.id, { name: 'Owen' }),
    ).rejects.toThrow('disk full');

    expect(recordStore.getRecord('customer', customer.id)).toBe(customer);
  });

  it('advances updatedAt after the clock moves back', async () => {
    const getTimeMs = jest
      .fn()
      .mockReturnValueOnce(5_000)
      .mockReturnValue(1_000);
    const { recordStore } = await openStores(undefined, {
      getTimeMs,
      createId: () => crypto.randomUUID(),
    });
    const { id } = await recordStore.createRecord(
      'customer',
      buildCustomerData(),
    );

    const { updatedAt } = await recordStore.updateRecord('customer', id, {
      name: 'Owen',
    });

    expect(Date.parse(updatedAt)).toBe(5_001);
  });

  it('saves and reloads more records than one storage call accepts', async () => {
    const { recordStore, storage } = await openStores();
    const inputs = Array.from({ length: 2_000 }, () => ({
      type: 'product',
      data: buildProductData({ imageKeys: [IMAGE_KEY] }),
    }));

    await recordStore.saveRecords(inputs);

    expect(
      (await openStores(storage)).recordStore.getRecords('product'),
    ).toHaveLength(2_000);
  });

  it('refuses to save settings before the first pull', async () => {
    const { recordStore } = await openStores();

    const save = recordStore.updateSettings(
      'owner',
      { taxRate: '0.2' },
      buildSettings(),
    );

    await expect(save).rejects.toThrow('before the first pull');
  });

  it('refuses to open a newer storage format', async () => {
    const { storage } = await openStores();
    await storage.setMany({
      syncMetadata: JSON.stringify({ formatVersion: 2 }),
    });

    await expect(openStores(storage)).rejects.toThrow(StorageFormatError);
  });
});

describe('deleting', () => {
  it('moves the record, with its data, to the deleted list', async () => {
    const { recordStore } = await openStores();
    const { id, data } = await recordStore.createRecord(
      'product',
      buildProductData(),
    );

    await recordStore.deleteRecord('product', id);

    expect(recordStore.getRecords('product')).toEqual([]);
    expect(recordStore.getDeletedRecords('product')).toMatchObject([
      { id, data },
    ]);
  });

  it('restores a deleted record', async () => {
    const { recordStore } = await openStores();
    const { id, data } = await recordStore.createRecord(
      'product',
      buildProductData(),
    );
    await recordStore.deleteRecord('product', id);

    await recordStore.restoreRecord('product', id);

    expect(recordStore.getRecords('product')).toMatchObject([{ id, data }]);
  });
});

describe('lists', () => {
  it('lists only the children of the given parent', async () => {
    const { recordStore } = await openStores();
    const payment = await recordStore.createRecord(
      'payment',
      buildPaymentData({ orderId: 'first' }),
    );
    await recordStore.createRecord(
      'payment',
      buildPaymentData({ orderId: 'second' }),
    );

    expect(recordStore.getChildRecords('payment', 'first')).toEqual([payment]);
  });

  it('keeps the identity of a list whose records did not change', async () => {
    const { recordStore } = await openStores();
    await recordStore.createRecord(
      'payment',
      buildPaymentData({ orderId: 'first' }),
    );
    const payments = recordStore.getChildRecords('payment', 'first');

    await recordStore.createRecord(
      'payment',
      buildPaymentData({ orderId: 'second' }),
    );

    expect(recordStore.getChildRecords('payment', 'first')).toBe(payments);
  });
});

describe('upload queue', () => {
  it('queues a new image in the write that saves its record', async () => {
    const { recordStore, storage } = await openStores();
    const setMany = jest.spyOn(storage, 'setMany');

    await recordStore.createRecord(
      'product',
      buildProductData({ imageKeys: [IMAGE_KEY] }),
    );

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(
      (await openStores(storage)).database.getMetadata().uploadQueue,
    ).toEqual([IMAGE_KEY]);
  });

  it('does not queue an uploaded image again for a duplicate', async () => {
    const { database, recordStore } = await openStores();
    const { data } = await recordStore.createRecord(
      'product',
      buildProductData({ imageKeys: [IMAGE_KEY] }),
    );
    await database.runTransaction(() => ({ metadata: { uploadQueue: [] } }));

    await recordStore.createRecord('product', data);

    expect(database.getMetadata().uploadQueue).toEqual([]);
  });
});

describe('local values', () => {
  it('keeps a value across a restart', async () => {
    const { database, storage } = await openStores();
    await new LocalValueStore(database).setValue('dismissedNotices', ['first']);

    const restarted = await openStores(storage);

    expect(
      new LocalValueStore(restarted.database).getValue('dismissedNotices'),
    ).toEqual(['first']);
  });

  it('frees the key of a removed value at the next start', async () => {
    const { database, storage } = await openStores();
    await new LocalValueStore(database).setValue('dismissedNotices', undefined);

    await openStores(storage);

    expect(await storage.getAllKeys()).toEqual(['syncMetadata']);
  });
});
