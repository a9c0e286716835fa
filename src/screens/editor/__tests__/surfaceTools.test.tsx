import { screen } from '@testing-library/react-native';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { pressControls, renderEditor, typeKeystrokes } from './renderEditor';

jest.mock('../canvas/EditorCanvas', () => ({ EditorCanvas: jest.fn() }));

const PIECE_WIDTH_FIELD = 'hard-finish-pieceWidthM';

it('gives a new panel the height of the wall that it starts on', async () => {
  await renderEditor({ layers: [buildWallLayer({ heightM: '3.1' })] });

  await pressControls('tool-panel');

  expect(await screen.findByTestId('size-label-height')).toHaveTextContent(
    /3\.10 m/,
  );
});

it('turns the automatic mask off from "Keep in front"', async () => {
  await renderEditor({ layers: [buildWallLayer({ isMaskAutomatic: true })] });
  await pressControls('tool-wall', 'tool-tab-area', 'layer-keep-in-front');

  await pressControls('mask-automatic');

  expect(screen.getByTestId('mask-automatic')).not.toBeChecked();
});

describe('with an existing tiled floor open', () => {
  beforeEach(async () => {
    const floor = buildHardFinishLayer({ kind: 'tile' });
    await renderEditor({ layers: [floor] });
    await pressControls('tool-hardFinish', `hard-finish-edit-${floor.id}`);
  });

  it('extends the floor to the edges of the photo', async () => {
    await pressControls('area-extent-photo');

    expect(screen.getByTestId('area-extent-photo')).toBeChecked();
  });

  it('undoes a typed tile size in one step', async () => {
    await pressControls('tool-tab-pieces');
    await typeKeystrokes(PIECE_WIDTH_FIELD, '22.5');

    await pressControls('editor-undo');

    expect(screen.getByTestId(PIECE_WIDTH_FIELD)).toHaveDisplayValue('60');
  });

  it('keeps the previous tile size when millimetres are typed', async () => {
    await pressControls('tool-tab-pieces');

    await typeKeystrokes(PIECE_WIDTH_FIELD, '800');
    await pressControls('tool-tab-finish', 'tool-tab-pieces');

    expect(screen.getByTestId(PIECE_WIDTH_FIELD)).toHaveDisplayValue('60');
  });
});
