import { createSyncedCustomer } from './customers';
import { DAY_MS, syncInOrder } from './twoDevices';

jest.useFakeTimers();

async function supersedePhoneEdit() {
  const scenario = await createSyncedCustomer();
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
  'after %i days keeps %i superseded edits',
  async (dayCount, expectedCount) => {
    const { editStore } = await supersedePhoneEdit();

    await editStore.removeExpiredEdits(
      new Date(Date.now() + dayCount * DAY_MS).toISOString(),
    );

    expect(editStore.getEdits()).toHaveLength(expectedCount);
  },
);
