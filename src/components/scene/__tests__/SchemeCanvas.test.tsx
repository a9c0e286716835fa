import { act, fireEvent, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { renderOffscreen } from '../../../rendering/scene';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { SchemeCanvas } from '../SchemeCanvas';

const QUERY_OPTIONS = { timeout: 20_000 };

it('replaces the placeholder with the picture when the photo arrives', async () => {
  const photoBytes = renderOffscreen(
    { width: 8, height: 6 },
    () => {},
  ).encodeToBytes();
  const photoKey = `${createHash('sha256')
    .update(photoBytes)
    .digest('hex')}.png`;
  const { services } = await renderWithProviders(
    <SchemeCanvas
      testID="canvas"
      label="Study"
      scheme={{ photoKey, layers: [] }}
    />,
  );
  await fireEvent(screen.getByTestId('canvas'), 'layout', {
    nativeEvent: { layout: { width: 8, height: 6 } },
  });
  await screen.findByLabelText(
    'The room photo hasn’t downloaded yet',
    {},
    QUERY_OPTIONS,
  );

  await act(() => services.mediaStore.importBytes(photoBytes, 'png'));

  expect(
    await screen.findByLabelText('Study', {}, QUERY_OPTIONS),
  ).toBeOnTheScreen();
});
