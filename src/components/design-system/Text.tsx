import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, typography, type ColorName } from '../../theme/theme';

const MAX_FONT_SCALE = 2;
const MAX_DISPLAY_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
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
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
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
