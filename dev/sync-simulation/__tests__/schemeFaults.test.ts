import { buildSchemeData } from '../../../src/testing/factories/scheme';
import { ProcessKilledError } from '../SimulatedDevice';
import {
  createSyncedRecord,
  syncInOrder,
  syncWithLostResponse,
} from './twoDevices';

jest.useFakeTimers();

function createSyncedScheme() {
  return createSyncedRecord('scheme', buildSchemeData({ name: 'Original' }));
}

describe('a lost push response', () => {
  it('applies the change once', async () => {
    const { server, phone, editRecord, getRecord } = await createSyncedScheme();
    await editRecord(phone, { name: 'Linen' });
    await syncWithLostResponse(phone);
    const recordsAfterFirstPush = server.getRecords();

    await phone.syncRecords();

    expect(server.getRecords()).toEqual(recordsAfterFirstPush);
    expect(getRecord(phone).isPending).toBe(false);
  });

  it('does not conflict with a further edit', async () => {
    const { phone, tablet, editRecord, getNames } = await createSyncedScheme();
    await editRecord(phone, { name: 'Linen' });
    await syncWithLostResponse(phone);
    await editRecord(phone, { name: 'Velvet' });

    await syncInOrder(phone, tablet);

    expect(getNames(tablet)).toEqual(['Velvet']);
  });

  it('still detects an edit that another device made meanwhile', async () => {
    const { phone, tablet, editRecord, getNames } = await createSyncedScheme();
    await editRecord(phone, { name: 'Linen' });
    await syncWithLostResponse(phone);
    await tablet.syncRecords();
    await editRecord(tablet, { name: 'Silk' });
    await editRecord(phone, { name: 'Velvet' });

    await syncInOrder(tablet, phone, tablet);

    expect(getNames(tablet)).toEqual(['Silk', 'Velvet (copy)']);
  });
});

describe.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])('concurrent changes, when the %s syncs first', (firstName, secondName) => {
  async function expectSyncedNames(scenario, expectedNames) {
    await syncInOrder(
      scenario[firstName],
      scenario[secondName],
      scenario[firstName],
    );
    expect(scenario.getNames(scenario.phone)).toEqual(expectedNames);
    expect(scenario.getNames(scenario.tablet)).toEqual(expectedNames);
  }

  it('keeps both edits and titles the newer "(copy)"', async () => {
    const scenario = await createSyncedScheme();
    await scenario.editRecord(scenario.phone, { name: 'Linen' });
    await scenario.editRecord(scenario.tablet, { name: 'Velvet' });

    await expectSyncedNames(scenario, ['Linen', 'Velvet (copy)']);
  });

  it('makes no copy for identical edits', async () => {
    const scenario = await createSyncedScheme();
    await scenario.editRecord(scenario.phone, { name: 'Linen' });
    await scenario.editRecord(scenario.tablet, { name: 'Linen' });

    await expectSyncedNames(scenario, ['Linen']);
  });

  it('makes no copy for a new thumbnail', async () => {
    const scenario = await createSyncedScheme();
    await scenario.editRecord(scenario.phone, { name: 'Linen' });
    await scenario.editRecord(scenario.tablet, {
      thumbKey: `${'c'.repeat(64)}.jpg`,
    });

    await expectSyncedNames(scenario, ['Linen']);
  });

  it('keeps an edit over a later deletion', async () => {
    const scenario = await createSyncedScheme();
    await scenario.editRecord(scenario.phone, { name: 'Linen' });
    await scenario.deleteRecord(scenario.tablet);

    await expectSyncedNames(scenario, ['Linen']);
  });
});

it.each([0, 1, 2, 3, 4])(
  'makes one copy when the process is killed after %i writes of a conflict',
  async writeCount => {
    const { phone, tablet, editRecord, getNames } = await createSyncedScheme();
    await editRecord(tablet, { name: 'Linen' });
    await editRecord(phone, { name: 'Velvet' });
    await tablet.syncRecords();
    phone.killAfterWrites(writeCount);
    await expect(phone.syncRecords()).rejects.toThrow(ProcessKilledError);

    await phone.restart();
    await syncInOrder(phone, tablet);

    expect(getNames(tablet)).toEqual(['Linen', 'Velvet (copy)']);
  },
);

describe('a remote change to a scheme that is open in the editor', () => {
  async function saveDraft(device, { id, data }) {
    const draft = {
      schemeId: id,
      data: { ...data, name: 'Draft' },
      loadedData: data,
    };
    await device.stores.draftStore.saveDraft(draft);
    return draft;
  }

  it('leaves the draft unchanged', async () => {
    const { phone, tablet, editRecord, getRecord } = await createSyncedScheme();
    const draft = await saveDraft(phone, getRecord(phone));
    await editRecord(tablet, { name: 'Linen' });

    await syncInOrder(tablet, phone);

    expect(phone.stores.draftStore.getDrafts()).toMatchObject([draft]);
  });

  it('moves the draft and notifies the editor when a conflict moves the scheme', async () => {
    const { phone, tablet, id, editRecord } = await createSyncedScheme();
    const onMove = jest.fn();
    phone.stores.draftStore.subscribeToSchemeMoves(onMove);
    await editRecord(tablet, { name: 'Linen' });
    await saveDraft(phone, await editRecord(phone, { name: 'Velvet' }));

    await syncInOrder(tablet, phone);

    const [{ schemeId }] = phone.stores.draftStore.getDrafts();
    expect(schemeId).not.toBe(id);
    expect(onMove).toHaveBeenCalledWith({ fromId: id, toId: schemeId });
  });

  it('makes no second copy when the editor saves under the id it had before the move', async () => {
    const { phone, tablet, editRecord, getNames } = await createSyncedScheme();
    await editRecord(tablet, { name: 'Linen' });
    const draft = await saveDraft(
      phone,
      await editRecord(phone, { name: 'Velvet' }),
    );
    await syncInOrder(tablet, phone);

    await phone.stores.draftStore.commitDraft(draft);

    expect(getNames(phone)).toEqual(['Draft (copy)', 'Linen']);
  });
});
