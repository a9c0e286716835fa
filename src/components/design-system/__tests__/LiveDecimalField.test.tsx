import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { LiveDecimalField } from '..';

async function typeWithoutBlur(text) {
  const callbacks = { onCommit: jest.fn(), onReject: jest.fn() };
  await renderWithProviders(
    <LiveDecimalField
      testID="width"
      label="Width"
      value="3"
      rule={{ minimum: '1', maximum: '20' }}
      {...callbacks}
    />,
  );
  await fireEvent.changeText(screen.getByTestId('width'), text);
  return callbacks;
}

it('rejects invalid text while the field is still focused', async () => {
  const { onReject } = await typeWithoutBlur('270');

  expect(onReject).toHaveBeenCalled();
});

it('commits valid text when it unmounts without a blur event', async () => {
  const { onCommit } = await typeWithoutBlur('2.7');

  await screen.rerender(null);

  expect(onCommit.mock.calls).toEqual([['2.7']]);
});

it('does not commit invalid text when it unmounts', async () => {
  const { onCommit } = await typeWithoutBlur('270');

  await screen.rerender(null);

  expect(onCommit).not.toHaveBeenCalled();
});

it('commits once when it unmounts after a blur event', async () => {
  const { onCommit } = await typeWithoutBlur('2.7');

  await fireEvent(screen.getByTestId('width'), 'blur');
  await screen.rerender(null);

  expect(onCommit).toHaveBeenCalledTimes(1);
});
