import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import { EditorCanvas } from '../canvas/EditorCanvas';
import { pressControls, renderEditor, typeKeystrokes } from './renderEditor';

// Pixels are covered by the renderer's tests and the end-to-end tests.
jest.mock('../canvas/EditorCanvas', () => ({ EditorCanvas: jest.fn() }));

afterEach(() => {
  EditorCanvas.mockReset();
});

async function typeWidth(text) {
  await pressControls('tool-wall', 'size-label-width');
  await typeKeystrokes('size-width', text);
}

it('starts the tool that matches the initial product', async () => {
  const initialProduct = buildProductSnapshot({
    category: 'wallCloth',
    rollWidthM: '2.8',
  });

  await renderEditor({ layers: [], initialProduct });

  expect(await screen.findByTestId('tool-sheet-title')).toHaveTextContent(
    'Wall',
  );
  expect(screen.getByTestId('editor-estimate')).toHaveTextContent(/^≈/);
});

it('adds a second wall from the layer menu', async () => {
  await renderEditor();

  await pressControls('tool-wall', 'tool-sheet-menu', 'layer-add-another');

  expect(
    await screen.findByText('Wall 2', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('refuses a layer beyond the limit of 40', async () => {
  await renderEditor({
    layers: Array.from({ length: 40 }, () => buildWallLayer()),
  });

  await pressControls('tool-panel');

  expect(await screen.findByTestId('toast')).toHaveTextContent(
    /up to 40 layers/,
  );
});

it('focuses the field of the size label that was pressed', async () => {
  await renderEditor();

  await pressControls('tool-wall', 'size-label-height');

  expect(screen.getByTestId('size-height')).toHaveProp('autoFocus', true);
});

it('undoes a typed size in one step', async () => {
  await renderEditor();
  await typeWidth('2.45');

  await pressControls('tool-sheet-done', 'editor-undo');

  expect(screen.getByTestId('size-label-width')).toHaveTextContent('4.00 m');
});

it('keeps the previous size when centimetres are typed', async () => {
  await renderEditor();

  await typeWidth('270');
  await pressControls('tool-sheet-done');

  expect(screen.getByTestId('size-label-width')).toHaveTextContent('4.00 m');
});

it('keeps the previous size when the sheet closes on invalid text', async () => {
  await renderEditor();
  await pressControls('tool-wall', 'size-label-width');
  await fireEvent.changeText(screen.getByTestId('size-width'), '2');
  await fireEvent.changeText(screen.getByTestId('size-width'), '27');

  await pressControls('tool-sheet-done');

  expect(screen.getByTestId('size-label-width')).toHaveTextContent('4.00 m');
});

it('applies a typed size to another option of the room on request', async () => {
  const { getOptionLayer } = await renderEditor({ hasOtherOption: true });
  await typeWidth('2.45');

  await pressControls('size-apply-to-options');
  await screen.findByText('Sizes copied to the other option');

  expect(getOptionLayer().widthM).toBe('2.45');
});

it('moves a corner with a screen reader action', async () => {
  await renderEditor();
  await pressControls('tool-wall');

  await fireEvent(
    screen.getByTestId('corner-handle-0'),
    'accessibilityAction',
    { nativeEvent: { actionName: 'left' } },
  );

  expect(screen.getByTestId('editor-undo')).toBeEnabled();
});

it('shows no handles on a locked layer', async () => {
  await renderEditor({ layers: [buildWallLayer({ isLocked: true })] });

  await pressControls('tool-wall');

  expect(screen.queryByTestId('corner-handle-0')).toBeNull();
  expect(screen.getByTestId('tool-sheet-unlock')).toBeOnTheScreen();
});

it('keeps an unsaved edit in the draft after a render error', async () => {
  const { getDraft } = await renderEditor();
  await typeWidth('2.45');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  EditorCanvas.mockImplementation(() => {
    throw new Error('Render failed');
  });

  await pressControls('tool-sheet-done');
  await screen.findByTestId('recovery-screen');
  consoleError.mockRestore();

  await waitFor(() => expect(getDraft().data.layers[0].widthM).toBe('2.45'));
});
