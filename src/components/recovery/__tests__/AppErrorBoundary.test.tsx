import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { AppErrorBoundary } from '../AppErrorBoundary';

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Render failed');
  const crashReporter = { reportError: jest.fn() };
  const FailingScreen = jest.fn(() => {
    throw error;
  });
  await renderWithProviders(
    <AppErrorBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </AppErrorBoundary>,
  );
  return { crashReporter, error, FailingScreen };
}

it('shows the recovery screen after a render error', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeVisible();
});

it('reports the render error', async () => {
  const { crashReporter, error } = await renderFailingScreen();

  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('renders the app again when the user reopens it', async () => {
  const { FailingScreen } = await renderFailingScreen();
  FailingScreen.mockReturnValue(<Text>Design</Text>);

  await fireEvent.press(screen.getByText('Reopen Pelmet'));

  expect(screen.getByText('Design')).toBeVisible();
});
