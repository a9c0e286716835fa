import type { ColorName } from '../../theme/theme';

export const BUTTON_VARIANTS = {
  primary: { background: 'primary', foreground: 'textInverse' },
  secondary: { background: 'secondary', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  accent: { background: 'accent', foreground: 'textInverse' },
  danger: { background: 'danger', foreground: 'textInverse' },
  dangerPlain: { background: 'transparent', foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'text' },
  link: { background: 'transparent', foreground: 'accentText' },
  dark: { background: 'editorControl', foreground: 'editorText' },
  darkPlain: { background: 'transparent', foreground: 'editorText' },
  glass: { background: 'overlayGlass', foreground: 'textInverse' },
} as const satisfies Record<
  string,
  { background: ColorName; foreground: ColorName }
>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
