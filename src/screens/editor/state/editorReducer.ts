import isDeepEqual from 'fast-deep-equal';
import { moveSharedCorner } from '../../../domain/curtain/bay';
import { isRug } from '../../../domain/furniture/layerOrder';
import {
  attachSnapshots,
  estimateLayerSize,
  findInsertionIndex,
  insertLayer,
  isHorizontalSurface,
  sortLayers,
  translateLayer,
  type Dimension,
} from '../../../domain/layers';
import type { Layer, SchemeData } from '../../../domain/records';
import { createOptionName } from '../../../domain/schemes/derive';
import type { ToolId } from '../tools/EditorTool';

const MAX_UNDO_STEP_COUNT = 100;
/** In fractions of the photo, so that a duplicate does not cover its original exactly. */
const DUPLICATE_OFFSET = { x: 0.04, y: 0.02 };

export type LayerMode =
  | { type: 'tool' | 'mask' }
  | { type: 'size'; dimension: Dimension };

/** Which sheet is open: none, a tool's `NewLayerSheet`, or one that edits the selected layer. */
export type EditorMode =
  | { type: 'browse' }
  | { type: 'newLayer'; toolId: ToolId }
  | (LayerMode & { layerId: string });

export interface EditorState {
  scheme: SchemeData;
  mode: EditorMode;
  undoStack: Layer[][];
  redoStack: Layer[][];
}

export type EditorAction =
  | { type: 'addLayer'; layer: Layer }
  | {
      type: 'updateLayer' | 'amendLayer';
      layerId: string;
      update: (layer: Layer) => Layer;
    }
  | { type: 'duplicateLayer'; layerId: string; newLayerId: string }
  | { type: 'removeLayer'; layerId: string }
  | { type: 'reorderLayer'; layerId: string; stepCount: number }
  | { type: 'replaceLayers'; layers: Layer[] }
  | { type: 'undo' | 'redo' }
  | { type: 'setMode'; mode: EditorMode }
  /** Takes every field of `scheme` except its layers. */
  | { type: 'setDetails'; scheme: SchemeData }
  | { type: 'reload'; scheme: SchemeData };

export function createEditorState(scheme: SchemeData): EditorState {
  return { scheme, mode: { type: 'browse' }, undoStack: [], redoStack: [] };
}

export function getSelectedLayer({
  scheme,
  mode,
}: EditorState): Layer | undefined {
  return 'layerId' in mode
    ? scheme.layers.find(layer => layer.id === mode.layerId)
    : undefined;
}

function setLayers(state: EditorState, layers: Layer[]): EditorState {
  const nextState = { ...state, scheme: { ...state.scheme, layers } };
  const hasLostSelection =
    'layerId' in state.mode && !getSelectedLayer(nextState);
  return hasLostSelection
    ? { ...nextState, mode: { type: 'browse' } }
    : nextState;
}

function pushUndoStep(state: EditorState, layers: Layer[]): EditorState {
  if (isDeepEqual(layers, state.scheme.layers)) {
    return state;
  }
  return {
    ...setLayers(state, layers),
    undoStack: [...state.undoStack, state.scheme.layers].slice(
      -MAX_UNDO_STEP_COUNT,
    ),
    redoStack: [],
  };
}

function getSizeInputs(layer: Layer): unknown[] {
  const { corners, widthM, heightM, isWidthMeasured, isHeightMeasured } = layer;
  return [corners, widthM, heightM, isWidthMeasured, isHeightMeasured];
}

/** Estimates follow only a plane's corners and sizes, so locking a layer or moving furniture changes no price. */
function applyLayerUpdate(
  scheme: SchemeData,
  layerId: string,
  update: (layer: Layer) => Layer,
): Layer[] {
  const before = scheme.layers.find(({ id }) => id === layerId);
  if (!before) {
    return scheme.layers;
  }
  const after = attachSnapshots(update(before));
  const layers = scheme.layers.map(layer =>
    layer === before ? after : moveSharedCorner(layer, before, after),
  );
  if (
    after.kind === 'furniture' ||
    isDeepEqual(getSizeInputs(before), getSizeInputs(after))
  ) {
    return layers;
  }

  const resizedLayers = layers.map((layer, index) =>
    isDeepEqual(layer, scheme.layers[index])
      ? layer
      : estimateLayerSize(layer, { ...scheme, layers }),
  );
  // Floors and ceilings take their scale from the walls.
  return resizedLayers.map(layer =>
    isHorizontalSurface(layer)
      ? estimateLayerSize(layer, { ...scheme, layers: resizedLayers })
      : layer,
  );
}

function addLayer(
  state: EditorState,
  layer: Layer,
  index: number,
): EditorState {
  const { scheme } = state;
  const usedNames = scheme.layers.map(({ name }) => name);
  const name = usedNames.includes(layer.name)
    ? createOptionName(layer.name, usedNames)
    : layer.name;
  const layers = insertLayer(
    scheme.layers,
    estimateLayerSize(attachSnapshots({ ...layer, name }), scheme),
    index,
  );
  return {
    ...pushUndoStep(state, layers),
    mode: { type: 'tool', layerId: layer.id },
  };
}

function duplicateLayer(
  state: EditorState,
  layerId: string,
  newLayerId: string,
): EditorState {
  const stack = sortLayers(state.scheme.layers);
  const index = stack.findIndex(({ id }) => id === layerId);
  if (index < 0) {
    return state;
  }
  const duplicate = {
    ...translateLayer(stack[index], DUPLICATE_OFFSET),
    id: newLayerId,
    isHidden: false,
    isLocked: false,
  };
  return addLayer(state, duplicate, index + 1);
}

function reorderLayer(
  state: EditorState,
  layerId: string,
  stepCount: number,
): EditorState {
  const stack = sortLayers(state.scheme.layers);
  const index = stack.findIndex(({ id }) => id === layerId);
  return index < 0
    ? state
    : pushUndoStep(state, insertLayer(stack, stack[index], index + stepCount));
}

function undoStep(state: EditorState): EditorState {
  const { scheme, undoStack, redoStack } = state;
  if (undoStack.length === 0) {
    return state;
  }
  return {
    ...setLayers(state, undoStack[undoStack.length - 1]),
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, scheme.layers],
  };
}

function redoStep(state: EditorState): EditorState {
  const { scheme, undoStack, redoStack } = state;
  if (redoStack.length === 0) {
    return state;
  }
  return {
    ...setLayers(state, redoStack[redoStack.length - 1]),
    undoStack: [...undoStack, scheme.layers],
    redoStack: redoStack.slice(0, -1),
  };
}

/** Clears the history, or an undo would revert another device's edit. */
function reloadScheme(state: EditorState, scheme: SchemeData): EditorState {
  return setLayers(
    { ...createEditorState(scheme), mode: state.mode },
    scheme.layers,
  );
}

export function reduceEditorState(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const { scheme } = state;
  switch (action.type) {
    case 'addLayer':
      return addLayer(
        state,
        action.layer,
        // A rug goes where a curtain would: before the surfaces and behind all furniture.
        findInsertionIndex(
          scheme.layers,
          isRug(action.layer) ? 'curtain' : action.layer.kind,
        ),
      );
    case 'updateLayer':
      return pushUndoStep(
        state,
        applyLayerUpdate(scheme, action.layerId, action.update),
      );
    case 'amendLayer':
      return setLayers(
        state,
        applyLayerUpdate(scheme, action.layerId, action.update),
      );
    case 'duplicateLayer':
      return duplicateLayer(state, action.layerId, action.newLayerId);
    case 'removeLayer':
      return pushUndoStep(
        state,
        scheme.layers.filter(({ id }) => id !== action.layerId),
      );
    case 'reorderLayer':
      return reorderLayer(state, action.layerId, action.stepCount);
    case 'replaceLayers':
      return pushUndoStep(state, action.layers);
    case 'undo':
      return undoStep(state);
    case 'redo':
      return redoStep(state);
    case 'setMode':
      return { ...state, mode: action.mode };
    case 'setDetails':
      return { ...state, scheme: { ...action.scheme, layers: scheme.layers } };
    case 'reload':
      return reloadScheme(state, action.scheme);
  }
}
