import { SimulatedDevice, throwTimeout } from '../SimulatedDevice';
import { SimulatedServer } from '../SimulatedServer';

export const DAY_MS = 86_400_000;

/** Two devices that have both synced one record. The calling test file uses fake timers. */
export async function createSyncedRecord(type, data, { pageSize } = {}) {
  const server = new SimulatedServer(pageSize);
  const phone = await SimulatedDevice.start(server);
  const tablet = await SimulatedDevice.start(server);
  const { id } = await phone.stores.recordStore.createRecord(type, data);
  await syncInOrder(phone, tablet);

  /** Each edit is one second later than the previous one. */
  function editRecord(device, changedFields) {
    jest.advanceTimersByTime(1_000);
    return device.stores.recordStore.updateRecord(type, id, changedFields);
  }

  function deleteRecord(device) {
    jest.advanceTimersByTime(1_000);
    return device.stores.recordStore.deleteRecord(type, id);
  }

  function getRecord(device) {
    return device.stores.recordStore.getRecord(type, id);
  }

  function getNames(device) {
    return device.stores.recordStore
      .getRecords(type)
      .map(record => record.data.name)
      .sort();
  }

  return {
    server,
    phone,
    tablet,
    id,
    editRecord,
    deleteRecord,
    getRecord,
    getNames,
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    jest.advanceTimersByTime(1);
    await device.syncRecords();
  }
}

/** Runs `action` after the server has handled the device's next request, before the response arrives. */
export function interceptNextResponse(device, action) {
  const { transport } = device;
  device.transport = async deliverRequest => {
    device.transport = transport;
    const response = deliverRequest();
    await action();
    return response;
  };
}

export async function syncWithLostResponse(device) {
  interceptNextResponse(device, throwTimeout);
  await expect(device.syncRecords()).rejects.toMatchObject({ code: 'timeout' });
}
