import { sortLayers } from '../../../../domain/layers';
import { buildCurtainLayer } from '../../../../testing/factories/curtainLayer';
import {
  buildFurnitureLayer,
  buildFurnitureSnapshot,
} from '../../../../testing/factories/furnitureLayer';
import { buildSchemeData } from '../../../../testing/factories/scheme';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../../../testing/factories/surfaceLayers';
import {
  createEditorState,
  getSelectedLayer,
  reduceEditorState,
} from '../editorReducer';

const wall = buildWallLayer({ z: 0 });
const curtain = buildCurtainLayer({ z: 1 });
const initialState = createEditorState(
  buildSchemeData({ layers: [wall, curtain] }),
);
const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };

function applyActions(...actions) {
  return actions.reduce(reduceEditorState, initialState);
}

function buildUpdate(changes, type = 'updateLayer') {
  return {
    type,
    layerId: curtain.id,
    update: layer => ({ ...layer, ...changes }),
  };
}

function getLayerNames(state) {
  return sortLayers(state.scheme.layers).map(layer => layer.name);
}

describe('layers', () => {
  it('adds a wall behind an existing curtain, with a numbered name', () => {
    const state = applyActions({ type: 'addLayer', layer: buildWallLayer() });

    expect(getLayerNames(state)).toEqual(['Wall', 'Wall 2', 'Curtain']);
  });

  it('selects an added layer', () => {
    const layer = buildCurtainLayer();

    expect(getSelectedLayer(applyActions({ type: 'addLayer', layer })).id).toBe(
      layer.id,
    );
  });

  it('puts a duplicate directly in front of its original', () => {
    const state = applyActions({
      type: 'duplicateLayer',
      layerId: wall.id,
      newLayerId: 'new',
    });

    expect(sortLayers(state.scheme.layers).map(layer => layer.id)).toEqual([
      wall.id,
      'new',
      curtain.id,
    ]);
  });

  it('brings a layer forward', () => {
    const state = applyActions({
      type: 'reorderLayer',
      layerId: wall.id,
      stepCount: 1,
    });

    expect(getLayerNames(state)).toEqual(['Curtain', 'Wall']);
  });

  it('estimates the width again when the height is typed', () => {
    const state = applyActions(
      buildUpdate({ heightM: '1.4', isWidthMeasured: false }),
    );

    expect(state.scheme.layers[1].widthM).toBe('1.80');
  });
});

describe('an unmeasured floor', () => {
  const floor = buildHardFinishLayer({
    isWidthMeasured: false,
    isHeightMeasured: false,
  });
  const furniture = buildFurnitureLayer();
  const state = createEditorState(
    buildSchemeData({ layers: [floor, wall, furniture] }),
  );

  function getFloorWidthAfterUpdate(layer, changes) {
    const action = { ...buildUpdate(changes), layerId: layer.id };
    return Number(reduceEditorState(state, action).scheme.layers[0].widthM);
  }

  it('keeps its size when it is locked', () => {
    expect(getFloorWidthAfterUpdate(floor, { isLocked: true })).toBe(4);
  });

  it('keeps its size when furniture moves', () => {
    const corners = furniture.corners.map(({ x, y }) => ({ x: x + 0.1, y }));

    expect(getFloorWidthAfterUpdate(furniture, { corners })).toBe(4);
  });

  it('grows with the typed height of the wall', () => {
    expect(getFloorWidthAfterUpdate(wall, { heightM: '3.5' })).toBeGreaterThan(
      getFloorWidthAfterUpdate(wall, { heightM: '3' }),
    );
  });
});

describe('history', () => {
  const EDITS = [
    { type: 'addLayer', layer: buildCurtainLayer() },
    buildUpdate({ isHidden: true }),
    { type: 'duplicateLayer', layerId: wall.id, newLayerId: 'new' },
    { type: 'removeLayer', layerId: wall.id },
    { type: 'reorderLayer', layerId: wall.id, stepCount: 1 },
    { type: 'replaceLayers', layers: [] },
  ];

  it.each(EDITS)('undoes $type in one step', edit => {
    expect(applyActions(edit).scheme).not.toEqual(initialState.scheme);
    expect(applyActions(edit, UNDO).scheme).toEqual(initialState.scheme);
  });

  it('redoes every undone step', () => {
    const state = applyActions(
      ...EDITS,
      ...EDITS.map(() => UNDO),
      ...EDITS.map(() => REDO),
    );

    expect(state.scheme).toEqual(applyActions(...EDITS).scheme);
  });

  it('drops the undone steps after a new edit', () => {
    const state = applyActions(
      buildUpdate({ name: 'Bay' }),
      UNDO,
      buildUpdate({ name: 'Door' }),
      REDO,
    );

    expect(getLayerNames(state)).toEqual(['Wall', 'Door']);
  });

  it('adds no step for an update that changes nothing', () => {
    expect(applyActions(buildUpdate({}))).toBe(initialState);
  });

  it('undoes an amendment together with the step before it', () => {
    const state = applyActions(
      buildUpdate({ widthM: '2' }),
      buildUpdate({ widthM: '2.4' }, 'amendLayer'),
      UNDO,
    );

    expect(state.scheme).toEqual(initialState.scheme);
  });

  it('closes the sheet when undo removes the selected layer', () => {
    expect(
      applyActions({ type: 'addLayer', layer: buildCurtainLayer() }, UNDO).mode,
    ).toEqual({ type: 'browse' });
  });

  it('keeps the latest 100 steps', () => {
    const renames = Array.from({ length: 105 }, (_item, index) =>
      buildUpdate({ name: `Name ${index}` }),
    );

    expect(
      getLayerNames(applyActions(...renames, ...renames.map(() => UNDO))),
    ).toEqual(['Wall', 'Name 4']);
  });

  it('cannot undo past a reload', () => {
    const scheme = buildSchemeData({ layers: [wall] });

    expect(
      applyActions(
        buildUpdate({ name: 'Bay' }),
        { type: 'reload', scheme },
        UNDO,
      ).scheme,
    ).toEqual(scheme);
  });
});

it('adds a rug under the furniture', () => {
  const sofa = buildFurnitureLayer();
  const rug = buildFurnitureLayer({
    productSnapshots: [
      buildFurnitureSnapshot({ category: 'accessory', textureWidthM: '3' }),
    ],
  });

  const { scheme } = reduceEditorState(
    createEditorState(buildSchemeData({ layers: [sofa] })),
    { type: 'addLayer', layer: rug },
  );

  expect(scheme.layers.map(({ id }) => id)).toEqual([rug.id, sofa.id]);
});
