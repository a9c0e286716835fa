import { buildSchemeData } from '../../../testing/factories/scheme';
import { openStores } from '../../../testing/openStores';

async function openSchemeWithDraft() {
  const stores = await openStores();
  const { id, data } = await stores.recordStore.createRecord(
    'scheme',
    buildSchemeData({ name: 'Linen' }),
  );
  const draft = {
    schemeId: id,
    data: { ...data, name: 'Velvet' },
    loadedData: data,
  };
  await stores.draftStore.saveDraft(draft);
  return { ...stores, id, draft };
}

function getSchemeNames(recordStore) {
  return recordStore.getRecords('scheme').map(scheme => scheme.data.name);
}

it('keeps a draft across a restart without changing its scheme', async () => {
  const { storage, draft } = await openSchemeWithDraft();

  const { draftStore, recordStore } = await openStores(storage);

  expect(draftStore.getDrafts()).toMatchObject([draft]);
  expect(getSchemeNames(recordStore)).toEqual(['Linen']);
});

it('saves the scheme and removes the draft in one write', async () => {
  const { storage, draftStore, recordStore, draft } =
    await openSchemeWithDraft();
  const setMany = jest.spyOn(storage, 'setMany');

  await draftStore.commitDraft(draft);

  expect(setMany).toHaveBeenCalledTimes(1);
  expect(getSchemeNames(recordStore)).toEqual(['Velvet']);
  expect(draftStore.getDrafts()).toEqual([]);
});

it('saves a copy when the stored scheme changed after it was loaded', async () => {
  const { draftStore, recordStore, id, draft } = await openSchemeWithDraft();
  await recordStore.updateRecord('scheme', id, { name: 'Silk' });

  await draftStore.commitDraft(draft);

  expect(getSchemeNames(recordStore)).toEqual(['Silk', 'Velvet (copy)']);
});

it('keeps the changed stored scheme when the draft is unmodified', async () => {
  const { draftStore, recordStore, id, draft } = await openSchemeWithDraft();
  await recordStore.updateRecord('scheme', id, { name: 'Silk' });

  await draftStore.commitDraft({ ...draft, data: draft.loadedData });

  expect(getSchemeNames(recordStore)).toEqual(['Silk']);
});

it('saves no copy when only the stored thumbnail changed', async () => {
  const { draftStore, recordStore, id, draft } = await openSchemeWithDraft();
  await recordStore.updateRecord('scheme', id, {
    thumbKey: `${'c'.repeat(64)}.jpg`,
  });

  await draftStore.commitDraft(draft);

  expect(getSchemeNames(recordStore)).toEqual(['Velvet']);
});

it('saves over a tombstone under the same id', async () => {
  const { draftStore, recordStore, id, draft } = await openSchemeWithDraft();
  await recordStore.deleteRecord('scheme', id);

  expect(await draftStore.commitDraft(draft)).toMatchObject({
    id,
    deleted: false,
    data: draft.data,
  });
});
