import { translateLayer } from '../../../../../domain/layers';
import { yieldToEventLoop } from '../../../../../rendering/yieldToEventLoop';
import { createTestAccountServices } from '../../../../../testing/createTestAccountServices';
import { buildSchemeData } from '../../../../../testing/factories/scheme';
import { buildWallLayer } from '../../../../../testing/factories/surfaceLayers';
import {
  hasUnsavedChanges,
  openEditorSession,
} from '../../../state/EditorSession';
import { MaskUpdater } from '../MaskUpdater';

const STORED_KEY = `${'b'.repeat(64)}.png`;
const NEW_KEY = `${'c'.repeat(64)}.png`;
const STROKE = { tool: 'brush', points: [{ x: 0.5, y: 0.5 }], radius: 0.1 };
const unmaskedWall = buildWallLayer({ isMaskAutomatic: true });
const maskedWall = { ...unmaskedWall, maskKey: STORED_KEY };

let session;
let updater;
let computations;
let hasMedia;
let reportFailure;

beforeEach(() => {
  computations = [];
  hasMedia = jest.fn(() => true);
  reportFailure = jest.fn();
});

async function openScheme(layer) {
  const { recordStore, draftStore } = await createTestAccountServices();
  const { id } = await recordStore.createRecord(
    'scheme',
    buildSchemeData({ layers: [layer] }),
  );
  session = openEditorSession(id, {
    recordStore,
    draftStore,
    renderThumbnail: async () => null,
  });
  const computeMask = request =>
    new Promise((resolve, reject) =>
      computations.push({ ...request, resolve, reject }),
    );
  updater = new MaskUpdater(session, { hasMedia, computeMask, reportFailure });
  updater.start();
}

function updateWall(update) {
  session.dispatch({ type: 'updateLayer', layerId: maskedWall.id, update });
}

function moveWall() {
  updateWall(layer => translateLayer(layer, { x: 0.1, y: 0 }));
}

function finishComputation(index) {
  computations[index].resolve({ mediaKey: NEW_KEY });
  return yieldToEventLoop();
}

function getMaskKey() {
  return session.getState().editor.scheme.layers[0].maskKey;
}

it('computes nothing for a stored mask whose area is unchanged', async () => {
  await openScheme(maskedWall);

  updateWall(layer => ({ ...layer, name: 'Sofa wall' }));

  expect(computations).toEqual([]);
});

it('adds a missing mask without marking the opened scheme as edited', async () => {
  await openScheme(unmaskedWall);

  await finishComputation(0);

  expect(getMaskKey()).toBe(NEW_KEY);
  expect(hasUnsavedChanges(session.getState())).toBe(false);
});

it('still reports an edit as unsaved after its mask arrives', async () => {
  await openScheme(maskedWall);
  moveWall();

  await finishComputation(0);

  expect(hasUnsavedChanges(session.getState())).toBe(true);
});

it('undoes a move and its mask in one step', async () => {
  await openScheme(maskedWall);
  moveWall();
  await finishComputation(0);

  session.dispatch({ type: 'undo' });

  expect(session.getState().editor.scheme.layers).toEqual([maskedWall]);
});

it('cancels the computation for an area that has changed again', async () => {
  await openScheme(maskedWall);
  moveWall();

  moveWall();

  expect(computations[0].signal.aborted).toBe(true);
});

it('does not apply a stale result to a newer edit', async () => {
  await openScheme(maskedWall);
  moveWall();
  moveWall();

  await finishComputation(0);

  expect(getMaskKey()).toBe(STORED_KEY);
  expect(updater.isPending()).toBe(true);
});

it('continues from the previous mask for a new stroke', async () => {
  await openScheme(maskedWall);

  updateWall(layer => ({ ...layer, maskStrokes: [STROKE] }));

  expect(computations[0].base).toEqual({
    mediaKey: STORED_KEY,
    strokeCount: 0,
  });
});

it('removes the mask when the automatic switch is turned off', async () => {
  await openScheme(maskedWall);

  updateWall(layer => ({ ...layer, isMaskAutomatic: false }));

  expect(getMaskKey()).toBeNull();
});

it('saves the mask of an edit that is still being computed', async () => {
  await openScheme(maskedWall);
  moveWall();

  const savedScheme = session.save();
  await yieldToEventLoop();
  await finishComputation(0);

  expect((await savedScheme).data.layers[0].maskKey).toBe(NEW_KEY);
});

describe('after a failed computation', () => {
  beforeEach(async () => {
    await openScheme(maskedWall);
    moveWall();
    computations[0].reject(new Error('The disk is full'));
    await yieldToEventLoop();
  });

  it('reports the failure once', () => {
    expect(reportFailure).toHaveBeenCalledTimes(1);
  });

  it('removes the stale mask', () => {
    expect(getMaskKey()).toBeNull();
  });
});

it('waits for a photo that is not downloaded', async () => {
  hasMedia.mockReturnValue(false);
  await openScheme(unmaskedWall);
  expect(updater.isPending()).toBe(false);

  hasMedia.mockReturnValue(true);
  updater.update();

  expect(computations).toHaveLength(1);
});
