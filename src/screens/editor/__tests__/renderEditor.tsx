import { fireEvent, screen } from '@testing-library/react-native';
import { AppErrorBoundary } from '../../../components/recovery/AppErrorBoundary';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import { pressControl, typeText } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { EditorScreen } from '../EditorScreen';

/** Opens a stored scheme whose photo is not downloaded, so nothing is drawn and no mask is computed. */
export async function renderEditor({
  layers = [buildWallLayer()],
  initialProduct,
  hasOtherOption = false,
} = {}) {
  const services = await createTestAccountServices();
  const { recordStore, draftStore } = services;
  const { id, data } = await recordStore.createRecord(
    'scheme',
    buildSchemeData({ layers }),
  );
  const option =
    hasOtherOption &&
    (await recordStore.createRecord('scheme', { ...data, parentSchemeId: id }));
  await renderWithProviders(
    <AppErrorBoundary crashReporter={{ reportError: jest.fn() }}>
      <EditorScreen route={{ params: { schemeId: id, initialProduct } }} />
    </AppErrorBoundary>,
    { services },
  );
  return {
    getDraft: () => draftStore.getDraft(id),
    getOptionLayer: () =>
      recordStore.getRecord('scheme', option.id).data.layers[0],
  };
}

export async function pressControls(...testIDs) {
  for (const testID of testIDs) {
    await pressControl(testID);
  }
}

/** Types `text` one character at a time, then leaves the field. */
export async function typeKeystrokes(testID, text) {
  for (let length = 1; length <= text.length; length++) {
    await typeText(testID, text.slice(0, length));
  }
  await fireEvent(screen.getByTestId(testID), 'blur');
}
