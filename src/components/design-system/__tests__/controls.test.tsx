import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressControl, typeText } from '../../../testing/interactions';
import {
  renderHookWithProviders,
  renderWithProviders,
} from '../../../testing/renderWithProviders';
import {
  Button,
  DecimalField,
  Slider,
  UnavailableScreen,
  useDialog,
  useToast,
} from '..';

describe('Button', () => {
  it.each(['isDisabled', 'isLoading'])('is disabled by %s', async flag => {
    await renderWithProviders(
      <Button
        testID="save"
        label="Save"
        onPress={jest.fn()}
        {...{ [flag]: true }}
      />,
    );

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('DecimalField', () => {
  function WidthField() {
    const [value, setValue] = useState('');
    return (
      <DecimalField
        testID="width"
        label="Width"
        value={value}
        onChange={setValue}
      />
    );
  }

  it('keeps a trailing separator while the user types', async () => {
    await renderWithProviders(<WidthField />);

    await typeText('width', '2,');

    expect(screen.getByTestId('width')).toHaveDisplayValue('2,');
  });
});

describe('Slider', () => {
  it.each([
    ['increment', 50, 60],
    ['decrement', 50, 40],
    ['increment', 95, 100],
  ])(
    'applies a screen reader %s to %i as %i',
    async (actionName, value, expectedValue) => {
      const onCommit = jest.fn();
      await renderWithProviders(
        <Slider
          testID="blend"
          label="Blend"
          value={value}
          minimum={0}
          maximum={100}
          step={1}
          formatValue={String}
          onCommit={onCommit}
        />,
      );

      await fireEvent(screen.getByTestId('blend'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(onCommit).toHaveBeenCalledWith(expectedValue);
    },
  );
});

describe('confirmAction', () => {
  const options = { title: 'Delete?', confirmLabel: 'Delete' };

  it.each([
    ['dialog-confirm', true],
    ['dialog-cancel', false],
  ])('resolves a press of %s as %s', async (testID, expectedResult) => {
    const { result } = await renderHookWithProviders(useDialog);
    const onResolve = jest.fn();
    await act(() => {
      result.current.confirmAction(options).then(onResolve);
    });

    await pressControl(testID);

    expect(onResolve).toHaveBeenCalledWith(expectedResult);
  });

  it('resolves false when another dialog replaces it', async () => {
    const { result } = await renderHookWithProviders(useDialog);
    const onResolve = jest.fn();

    await act(() => {
      result.current.confirmAction(options).then(onResolve);
      result.current.confirmAction(options);
    });

    expect(onResolve).toHaveBeenCalledWith(false);
  });
});

describe('showToast', () => {
  it('runs its action once for a double tap', async () => {
    const { result } = await renderHookWithProviders(useToast);
    const onPress = jest.fn();
    await act(() =>
      result.current.showToast({
        message: 'Removed',
        action: { label: 'Undo', onPress },
      }),
    );
    const button = screen.getByTestId('toast-action');

    await fireEvent.press(button);
    await fireEvent.press(button);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('UnavailableScreen', () => {
  it('leads back', async () => {
    const { onNavigate } = await renderWithProviders(
      <UnavailableScreen
        testID="missing"
        title="Not here"
        message="It was deleted."
      />,
    );

    await pressControl('header-back');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'GO_BACK' }),
    );
  });
});
