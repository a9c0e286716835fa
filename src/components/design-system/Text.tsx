import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, typography, type ColorName } from '../../theme/theme';

type TextVariant = keyof typeof typography;

const MAX_FONT_SCALE = 2;
// As in the system's own text styles, titles grow less than body text.
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Tabular figures, for amounts. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
