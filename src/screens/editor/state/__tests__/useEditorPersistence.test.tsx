import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestAccountServices } from '../../../../testing/createTestAccountServices';
import { buildCurtainLayer } from '../../../../testing/factories/curtainLayer';
import { buildSchemeData } from '../../../../testing/factories/scheme';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { openEditorSession } from '../EditorSession';
import { useEditorPersistence } from '../useEditorPersistence';

function PersistedEditor({ session }) {
  useEditorPersistence(session, true);
  return null;
}

async function renderEditedScheme() {
  const services = await createTestAccountServices();
  const { id } = await services.recordStore.createRecord(
    'scheme',
    buildSchemeData(),
  );
  const session = openEditorSession(id, services);
  session.dispatch({ type: 'addLayer', layer: buildCurtainLayer() });
  await renderWithProviders(<PersistedEditor session={session} />, {
    services,
  });
  return services;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

it('writes the draft after 30 seconds', async () => {
  const { draftStore } = await renderEditedScheme();

  await advanceTime(30_000);

  expect(draftStore.getDrafts()).toHaveLength(1);
});

it('writes the draft when the app goes to the background', async () => {
  const { draftStore } = await renderEditedScheme();

  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('background'),
  );
  await advanceTime(0);

  expect(draftStore.getDrafts()).toHaveLength(1);
});

it('writes the draft when a sign-out or an error unmounts the editor', async () => {
  const { draftStore } = await renderEditedScheme();

  await screen.unmount();
  await advanceTime(0);

  expect(draftStore.getDrafts()).toHaveLength(1);
});

it('shows a failed autosave', async () => {
  const { draftStore } = await renderEditedScheme();
  jest.spyOn(draftStore, 'saveDraft').mockRejectedValue(new Error('Disk full'));

  await advanceTime(30_000);

  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
});
