import type { TextStyle } from 'react-native';

export const colors = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EFEB',
  secondary: '#EEE6DE',
  divider: '#EEE6DE',
  tabBar: '#E0D2C4',
  border: '#DDD4C9',
  text: '#1D1F23',
  textSecondary: '#6B655E',
  textOnSecondary: '#5F5040',
  textInverse: '#FFFFFF',
  primary: '#1D1F23',
  accent: '#A8502F',
  accentText: '#96452B',
  accentSurface: '#F7E6DD',
  success: '#22603F',
  successSurface: '#E2EFE6',
  warning: '#983C00',
  warningSurface: '#FCF0DB',
  danger: '#BB251A',
  dangerSurface: '#FBE9E7',
  editorBackground: '#171514',
  editorControl: '#2B2826',
  editorText: '#F2EFEB',
  editorTextSecondary: '#C9BEB2',
  /** A colour that rooms rarely contain, so a mask shows on any photo. */
  maskTint: '#FF2E93',
  scrim: 'rgba(23, 21, 20, 0.45)',
  overlayDark: 'rgba(23, 21, 20, 0.82)',
  overlayLight: 'rgba(255, 255, 255, 0.92)',
  overlayGlass: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  serif: 'PlayfairDisplay-Medium',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.serif,
    fontSize: 32,
    lineHeight: 40,
    fontVariant: ['lining-nums'],
  },
  title: {
    fontFamily: fonts.serif,
    fontSize: 22,
    lineHeight: 28,
    fontVariant: ['lining-nums'],
  },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  small: 8,
  tile: 12,
  input: 12,
  card: 16,
  button: 16,
  sheet: 20,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  buttonLarge: 56,
  input: 48,
  icon: 20,
  iconSmall: 16,
  iconStroke: 1.6,
  tabBarHeight: 64,
  tabBarMaxWidth: 480,
  listPaneWidth: 372,
  formMaxWidth: 560,
  contentMaxWidth: 720,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  control: '0 2px 10px rgba(29, 31, 35, 0.07)',
  thumb: '0 1px 4px rgba(29, 31, 35, 0.25)',
  floating: '0 8px 24px rgba(29, 31, 35, 0.14)',
  sheet: '0 -4px 20px rgba(29, 31, 35, 0.08)',
} as const;

/** Reanimated skips each animation under the system's Reduce Motion setting. */
export const motion = {
  pressScale: 0.97,
  pressDurationMs: 120,
  openDurationMs: 350,
  closeDurationMs: 250,
} as const;

export const tones = {
  neutral: { foreground: 'textOnSecondary', background: 'secondary' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
