import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { FieldScrollView } from '..';

function buildElement(top, bottom) {
  return { getBoundingClientRect: () => ({ top, bottom }) };
}

/** The viewport spans y = 100 to 400, and its content is scrolled by 50. */
async function showKeyboard({ input, isInside = true }) {
  const ref = createRef();
  await render(<FieldScrollView ref={ref} />);
  const scrollTo = jest.fn();
  Object.assign(ref.current, buildElement(100, 400), {
    scrollTo,
    getInnerViewRef: () => ({
      ...buildElement(50, 1000),
      contains: () => isInside,
    }),
  });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls a covered field and its error line above the keyboard', async () => {
  const scrollTo = await showKeyboard({ input: buildElement(500, 600) });

  expect(scrollTo).toHaveBeenCalledWith({ y: 278 });
});

it('keeps the top of a field that is taller than the viewport visible', async () => {
  const scrollTo = await showKeyboard({ input: buildElement(200, 900) });

  expect(scrollTo).toHaveBeenCalledWith({ y: 150 });
});

it('does not scroll for a visible field', async () => {
  const scrollTo = await showKeyboard({ input: buildElement(200, 250) });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll for a field of another view', async () => {
  const scrollTo = await showKeyboard({
    input: buildElement(500, 600),
    isInside: false,
  });

  expect(scrollTo).not.toHaveBeenCalled();
});
