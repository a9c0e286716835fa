import { act, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { pressControls, renderEditor } from './renderEditor';

jest.mock('../canvas/EditorCanvas', () => ({ EditorCanvas: jest.fn() }));

const back = buildCurtainLayer({
  name: 'Back',
  z: 0,
  productSnapshots: [buildProductSnapshot()],
});
const middle = buildCurtainLayer({ name: 'Middle', z: 1 });
const front = buildCurtainLayer({ name: 'Front', z: 2 });

function getRowNames() {
  return screen
    .getAllByTestId('layer-row')
    .map(row => within(row).getByText(/./).props.children);
}

function dragRow(layer, translationY, endState = State.END) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`sortable-row-${layer.id}-pan`), [
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: endState, translationY },
    ]),
  );
}

beforeEach(async () => {
  await renderEditor({ layers: [back, middle, front] });
  await pressControls('editor-layers');
});

it('brings a layer to the front when its row is dragged to the top', async () => {
  await dragRow(back, -200);

  expect(getRowNames()).toEqual(['Back', 'Front', 'Middle']);
});

it('sends a layer back one position when its row is dragged past the next', async () => {
  await dragRow(front, 40);

  expect(getRowNames()).toEqual(['Middle', 'Front', 'Back']);
});

it('keeps the order when a drag is cancelled', async () => {
  await dragRow(back, -200, State.CANCELLED);

  expect(getRowNames()).toEqual(['Front', 'Middle', 'Back']);
});

it('brings a layer forward from its menu', async () => {
  await pressControls(`layer-menu-${back.id}`, 'layer-bring-forward');

  await waitFor(() =>
    expect(getRowNames()).toEqual(['Front', 'Back', 'Middle']),
  );
});

it('deletes a layer from its menu', async () => {
  await pressControls(`layer-menu-${middle.id}`, 'layer-delete');

  await waitFor(() => expect(getRowNames()).toEqual(['Front', 'Back']));
});

it('marks the row of a layer that is locked from its menu', async () => {
  await pressControls(`layer-menu-${front.id}`, 'layer-lock');

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

it('removes a hidden layer from the estimate', async () => {
  await pressControls(`layer-visibility-${back.id}`);

  expect(screen.getByTestId('editor-to-order')).toHaveTextContent('To order');
});
