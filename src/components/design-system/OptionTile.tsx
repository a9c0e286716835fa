import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RING_WIDTH = 2;
/** The selection ring and its gap, on each side of the picture. */
const RING_INSET = 2 * RING_WIDTH;

interface OptionTileProps {
  label: string;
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
        </View>
      </View>
      <View style={styles.text}>
        <Text
          variant="captionMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {caption}
          </Text>
        ) : null}
      </View>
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
  text: { paddingLeft: RING_INSET, paddingTop: spacing.xs },
});
