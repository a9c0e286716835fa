import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme/theme';
import { PictureCaption } from './PictureCaption';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.3;
/** A word as long as "Whitewashed" fits on one line only with tighter letters. */
const LONG_WORD_PATTERN = /\S{11}/;
const RING_WIDTH = 2;
/** The selection ring and its gap, on each side of the picture. */
const RING_INSET = 2 * RING_WIDTH;

interface OptionTileProps {
  label: string;
  /** Shown over the picture. A tile that has one is a product's, whose label gets two lines. */
  caption?: string;
  /** Omitted on a tile that performs an action instead of making a choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** The side of the square picture. */
  size?: number;
  onPress: () => void;
  children: ReactNode;
  testID: string;
}

/** A choice shown as a picture: a style, a shape, a layout or a product. */
export function OptionTile({
  label,
  caption,
  isSelected,
  isDisabled,
  size = 78,
  onPress,
  children,
  testID,
}: OptionTileProps): ReactElement {
  return (
    <Touchable
      testID={testID}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={{ width: size + 2 * RING_INSET }}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.picture, { width: size, height: size }]}>
          {children}
          {caption ? <PictureCaption text={caption} /> : null}
        </View>
      </View>
      <Text
        variant="captionMedium"
        numberOfLines={caption ? 2 : 1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.label,
          caption ? styles.twoLineLabel : null,
          LONG_WORD_PATTERN.test(label) && styles.tightLabel,
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.tile + RING_INSET,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.primary },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  label: { marginLeft: RING_INSET, marginTop: spacing.xs },
  tightLabel: { letterSpacing: -0.3, marginRight: 0 },
  twoLineLabel: {
    // A strip would otherwise change height as longer names scroll into it.
    minHeight: 2 * typography.captionMedium.lineHeight,
    marginRight: RING_INSET,
  },
});
