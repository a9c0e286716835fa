import { fireEvent, screen } from '@testing-library/react-native';
import { buildCurtainLayer } from '../../../../../testing/factories/curtainLayer';
import { pressControls, renderEditor } from '../../../__tests__/renderEditor';
import { EditorCanvas } from '../../../canvas/EditorCanvas';
import { useEditor } from '../../../context/EditorContext';

// Pixels are covered by the renderer's tests, so the canvas only reports the layers it would draw.
jest.mock('../../../canvas/EditorCanvas', () => ({ EditorCanvas: jest.fn() }));

/** Opens a tab of the Curtain tool, and returns a function that reads the edited layers. */
async function openTab(tabName, curtain = buildCurtainLayer()) {
  let layers;
  EditorCanvas.mockImplementation(function LayerReporter() {
    layers = useEditor().scheme.layers;
    return null;
  });
  await renderEditor({ layers: [curtain] });
  await pressControls('tool-curtain', `tool-tab-${tabName}`);
  return () => layers;
}

async function performAction(testID, actionName) {
  await fireEvent(screen.getByTestId(testID), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('Style', () => {
  it('offers no tie-back for eyelets', async () => {
    await openTab('style', buildCurtainLayer({ templateId: 'eyelet' }));

    await pressControls('curtain-section-hanging');

    expect(screen.getAllByTestId(/^curtain-hanging-/)).toHaveLength(3);
    expect(screen.queryByText(/^Tied/)).toBeNull();
  });

  it('raises a blind from its Type section', async () => {
    const getLayers = await openTab('style');
    await pressControls('curtain-section-heading', 'curtain-style-roman');

    await performAction('curtain-opening', 'increment');

    expect(getLayers()[0].params.opening).toBe(0.7);
  });

  it('explains that a look needs the library', async () => {
    await openTab('style');

    await pressControls('curtain-look-rustVelvet');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/Go online/);
  });
});

describe('Fabric', () => {
  it('adds a sheer from its chip', async () => {
    const getLayers = await openTab('fabric');

    await pressControls('curtain-part-sheer');

    expect(getLayers()[0].params.sheer).toEqual({ finish: 'matte' });
  });

  it('changes the finish of only the selected part', async () => {
    const getLayers = await openTab('fabric');
    await pressControls('curtain-part-valance', 'curtain-part-valance');

    await pressControls('curtain-finish-velvet');

    expect(getLayers()[0].params).toMatchObject({
      main: { finish: 'matte' },
      valance: { finish: 'velvet' },
    });
  });
});

describe('Join', () => {
  it('returns to the layouts when undo removes the selected band', async () => {
    await openTab('join');
    await pressControls('curtain-add-band');
    await screen.findByTestId('curtain-band-fabrics');

    await pressControls('editor-undo');

    expect(screen.getByTestId('curtain-join-plain')).toBeChecked();
  });
});

describe('a bay', () => {
  let getLayers;

  beforeEach(async () => {
    getLayers = await openTab('fit');
    await pressControls('curtain-section-bay', 'curtain-bay-left');
  });

  it('hangs both curtains on a track', () => {
    expect(getLayers().map(({ params }) => params.hardware)).toEqual([
      'track',
      'track',
    ]);
  });

  it('moves a shared corner of both curtains', async () => {
    await performAction('corner-handle-1', 'down');

    const [center, side] = getLayers();
    const expectedCorner = { x: 0.2, y: expect.closeTo(0.16, 5) };
    expect([center.corners[0], side.corners[1]]).toEqual([
      expectedCorner,
      expectedCorner,
    ]);
  });

  it('undoes the move of a shared corner in one step', async () => {
    const initialLayers = getLayers();
    await performAction('corner-handle-1', 'down');

    await pressControls('editor-undo');

    expect(getLayers()).toEqual(initialLayers);
  });
});
