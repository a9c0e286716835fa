import { createTestAccountServices } from '../../../../testing/createTestAccountServices';
import { buildCurtainLayer } from '../../../../testing/factories/curtainLayer';
import { buildSchemeData } from '../../../../testing/factories/scheme';
import { hasUnsavedChanges, openEditorSession } from '../EditorSession';

const SCHEME_ID = '00000000-0000-4000-8000-00000000000a';
const THUMB_KEY = `${'b'.repeat(64)}.jpg`;
const curtain = buildCurtainLayer({ name: 'Original' });

let recordStore;
let draftStore;
let renderThumbnail;

beforeEach(async () => {
  ({ recordStore, draftStore } = await createTestAccountServices());
  renderThumbnail = jest.fn().mockResolvedValue(THUMB_KEY);
});

function openSession() {
  const session = openEditorSession(SCHEME_ID, {
    recordStore,
    draftStore,
    renderThumbnail,
  });
  session.followStoredScheme();
  return session;
}

async function openStoredScheme() {
  await recordStore.saveRecord(
    'scheme',
    SCHEME_ID,
    buildSchemeData({ layers: [curtain] }),
  );
  return openSession();
}

async function openNewDesign(layers = []) {
  await draftStore.saveDraft({
    schemeId: SCHEME_ID,
    data: buildSchemeData({ layers }),
    loadedData: null,
  });
  return openSession();
}

function renameLayer(session, name) {
  session.dispatch({
    type: 'updateLayer',
    layerId: curtain.id,
    update: layer => ({ ...layer, name }),
  });
}

function renameStoredLayer(name) {
  return recordStore.updateRecord('scheme', SCHEME_ID, {
    layers: [{ ...curtain, name }],
  });
}

function getOpenLayerName(session) {
  return session.getState().editor.scheme.layers[0].name;
}

/** Maps each stored scheme's name to its layer's name. */
function getStoredLayerNames() {
  return Object.fromEntries(
    recordStore
      .getRecords('scheme')
      .map(({ data }) => [data.name, data.layers[0].name]),
  );
}

describe('without an edit', () => {
  it('writes nothing for a stored scheme', async () => {
    const session = await openStoredScheme();
    const onWrite = jest.fn();
    recordStore.subscribe(onWrite);

    await session.writeDraft();
    await session.save();
    await session.close();

    expect(onWrite).not.toHaveBeenCalled();
  });

  it('leaves neither a draft nor a scheme for a new photo', async () => {
    const session = await openNewDesign();

    await session.close();

    expect(draftStore.getDrafts()).toEqual([]);
    expect(recordStore.getRecords('scheme')).toEqual([]);
  });

  it('counts a new design that starts with layers as changed', async () => {
    const session = await openNewDesign([curtain]);

    expect(hasUnsavedChanges(session.getState())).toBe(true);
  });
});

describe('the draft', () => {
  it('restores an unsaved edit in the next session', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Edited');

    await session.writeDraft();

    expect(getOpenLayerName(openSession())).toBe('Edited');
    expect(getStoredLayerNames()).toEqual({ 'Living room': 'Original' });
  });

  it('is removed by discarding the changes', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Edited');
    await session.writeDraft();

    await session.discardChanges();

    expect(draftStore.getDrafts()).toEqual([]);
  });
});

describe('saving', () => {
  it('stores the details and a thumbnail', async () => {
    const session = await openNewDesign([curtain]);

    await session.save({ name: 'Study' });

    expect(recordStore.getRecord('scheme', SCHEME_ID).data).toMatchObject({
      name: 'Study',
      thumbKey: THUMB_KEY,
    });
  });

  it('succeeds without a thumbnail', async () => {
    const session = await openNewDesign([curtain]);
    renderThumbnail.mockResolvedValue(null);

    await session.save();

    expect(getStoredLayerNames()).toEqual({ 'Living room': 'Original' });
  });

  it('clears the previous thumbnail when the new one cannot be rendered', async () => {
    const session = await openStoredScheme();
    await recordStore.updateRecord('scheme', SCHEME_ID, {
      thumbKey: THUMB_KEY,
    });
    renameLayer(session, 'Edited');
    renderThumbnail.mockResolvedValue(null);

    expect((await session.save()).data.thumbKey).toBeNull();
  });

  it('keeps an edit that is made while the thumbnail renders', async () => {
    const session = await openNewDesign([curtain]);
    renderThumbnail.mockImplementationOnce(async () =>
      renameLayer(session, 'Edited'),
    );

    await Promise.all([session.save(), session.save()]);

    expect(getStoredLayerNames()).toEqual({ 'Living room': 'Edited' });
  });

  it('keeps the changes after a failed write', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Edited');
    jest
      .spyOn(draftStore, 'commitDraft')
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(session.save()).rejects.toThrow('Disk full');

    expect(hasUnsavedChanges(session.getState())).toBe(true);
  });

  it('still discards back to how the scheme was opened', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Edited');
    await session.save();

    await session.discardChanges();

    expect(getOpenLayerName(session)).toBe('Original');
  });
});

describe('saving as a new option', () => {
  it('leaves the original as it was last saved', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Edited');

    await session.saveAsNewOption({ name: 'Option B' });

    expect(getStoredLayerNames()).toEqual({
      'Living room': 'Original',
      'Option B': 'Edited',
    });
  });

  it('removes the draft of the original', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Edited');
    await session.writeDraft();

    await session.saveAsNewOption({ name: 'Option B' });

    expect(draftStore.getDrafts()).toEqual([]);
  });

  it('continues in a scheme that links to its parent', async () => {
    const session = await openStoredScheme();
    await session.saveAsNewOption({ name: 'Option B' });
    renameLayer(session, 'Edited');

    const savedScheme = await session.save();

    expect(savedScheme.data).toMatchObject({
      name: 'Option B',
      parentSchemeId: SCHEME_ID,
    });
  });
});

describe('when the stored scheme changes', () => {
  it('reloads an editor that has no changes', async () => {
    const session = await openStoredScheme();

    await renameStoredLayer('Remote');

    expect(getOpenLayerName(session)).toBe('Remote');
  });

  it('saves local changes to one copy and continues there', async () => {
    const session = await openStoredScheme();
    const onConflict = jest.fn();
    session.subscribeToConflicts(onConflict);
    renameLayer(session, 'Local');
    await renameStoredLayer('Remote');

    await session.save();
    renameLayer(session, 'Local again');
    await session.save();

    expect(getStoredLayerNames()).toEqual({
      'Living room': 'Remote',
      'Living room (copy)': 'Local again',
    });
    expect(onConflict).toHaveBeenCalledTimes(1);
  });

  it('reloads once the local changes are undone', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Local');
    await renameStoredLayer('Remote');

    session.dispatch({ type: 'undo' });

    expect(getOpenLayerName(session)).toBe('Remote');
  });

  it('saves local changes under the same id after a deletion', async () => {
    const session = await openStoredScheme();
    renameLayer(session, 'Local');
    await recordStore.deleteRecord('scheme', SCHEME_ID);

    expect(await session.save()).toMatchObject({
      id: SCHEME_ID,
      deleted: false,
    });
  });

  it('follows its version to the id that a sync conflict gave it', async () => {
    const subscribeToMoves = jest.spyOn(draftStore, 'subscribeToSchemeMoves');
    const session = await openStoredScheme();
    const [reportMove] = subscribeToMoves.mock.lastCall;
    renameLayer(session, 'Local');
    const copy = await recordStore.createRecord(
      'scheme',
      buildSchemeData({ name: 'Living room (copy)', layers: [curtain] }),
    );
    await renameStoredLayer('Remote');

    reportMove({ fromId: SCHEME_ID, toId: copy.id });

    expect((await session.save()).id).toBe(copy.id);
  });
});
