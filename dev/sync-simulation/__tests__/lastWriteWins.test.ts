import { createSyncedCustomer } from './customers';
import { DAY_MS, syncInOrder } from './twoDevices';

jest.useFakeTimers();

describe.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])('concurrent edits, when the %s syncs first', (firstName, secondName) => {
  async function syncConcurrentEdits() {
    const scenario = await createSyncedCustomer();
    await scenario.editRecord(scenario.phone, { name: 'Earlier' });
    await scenario.editRecord(scenario.tablet, { name: 'Later' });
    await syncInOrder(
      scenario[firstName],
      scenario[secondName],
      scenario[firstName],
    );
    return scenario;
  }

  it('keeps the later edit', async () => {
    const { phone, getNames } = await syncConcurrentEdits();

    expect(getNames(phone)).toEqual(['Later']);
  });

  it('keeps the earlier edit as restorable on the device that syncs second', async () => {
    const scenario = await syncConcurrentEdits();

    expect(
      scenario[secondName].stores.supersededEditStore.getEdits(),
    ).toMatchObject([{ record: { data: { name: 'Earlier' } } }]);
  });
});

it('applies a deletion that is later than an edit', async () => {
  const { phone, tablet, editRecord, deleteRecord, getNames } =
    await createSyncedCustomer();
  await editRecord(phone, { name: 'Edited' });
  await deleteRecord(tablet);

  await syncInOrder(tablet, phone);

  expect(getNames(phone)).toEqual([]);
});

it('applies an edit that is later than a deletion', async () => {
  const { phone, tablet, editRecord, deleteRecord, getNames } =
    await createSyncedCustomer();
  await deleteRecord(tablet);
  await editRecord(phone, { name: 'Edited' });

  await syncInOrder(tablet, phone, tablet);

  expect(getNames(tablet)).toEqual(['Edited']);
});

describe.each([-1_000, -0.25, 0.25, 1_000])(
  'sequential edits with a clock skew of %d days',
  dayCount => {
    async function syncSequentialEdits() {
      const { phone, tablet, editRecord, getRecord } =
        await createSyncedCustomer();
      phone.clockSkewMs = dayCount * DAY_MS;
      await editRecord(phone, { name: 'Ines' });
      await syncInOrder(phone, tablet);
      await editRecord(tablet, { phone: '0123' });
      await syncInOrder(tablet, phone);
      return getRecord(phone);
    }

    it('applies both edits', async () => {
      const { data } = await syncSequentialEdits();

      expect(data).toMatchObject({ name: 'Ines', phone: '0123' });
    });

    it('stores no updatedAt in the future', async () => {
      const { updatedAt } = await syncSequentialEdits();

      expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
    });
  },
);

it('orders concurrent edits by server time once a device has measured its skew', async () => {
  const { phone, tablet, editRecord, getNames } = await createSyncedCustomer();
  phone.clockSkewMs = DAY_MS;
  await phone.syncRecords();
  await editRecord(phone, { name: 'Earlier' });
  await editRecord(tablet, { name: 'Later' });

  await syncInOrder(tablet, phone);

  expect(getNames(phone)).toEqual(['Later']);
});
