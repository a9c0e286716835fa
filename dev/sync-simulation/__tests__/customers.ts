import { buildCustomerData } from '../../../src/testing/factories/customer';
import { createSyncedRecord } from './twoDevices';

export function createSyncedCustomer(options) {
  return createSyncedRecord(
    'customer',
    buildCustomerData({ name: 'Original' }),
    options,
  );
}

export function createCustomers(device, names) {
  return device.stores.recordStore.saveRecords(
    names.map(name => ({
      type: 'customer',
      data: buildCustomerData({ name }),
    })),
  );
}

export function getPendingNames(device) {
  return device.stores.database
    .getPendingEntries()
    .map(entry => entry.record.data.name);
}
