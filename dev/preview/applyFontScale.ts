import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

// react-native-web gives each outermost Text and each TextInput a `dir` attribute.
const TEXT_SELECTOR = '[dir="auto"]';

interface Fiber {
  type: unknown;
  return: Fiber;
  memoizedProps: TextProps;
}

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )![1];
  while (fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  const { allowFontScaling = true, maxFontSizeMultiplier } =
    fiber.memoizedProps;
  return allowFontScaling ? maxFontSizeMultiplier ?? Infinity : 1;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
  element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
  element.toggleAttribute('data-scaled', true);
}

/** Emulates the system text size, which react-native-web fixes at 1. */
export function applyFontScale(root: HTMLElement, fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() =>
    root
      .querySelectorAll<HTMLElement>(`${TEXT_SELECTOR}:not([data-scaled])`)
      .forEach(element => scaleText(element, fontScale)),
  ).observe(root, { childList: true, subtree: true });
}
