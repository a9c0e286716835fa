import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';
import { Text } from './Text';

/** A short text over the bottom left corner of a small picture. */
export function PictureCaption({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Text
        variant="tab"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    maxWidth: '95%',
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayLight,
  },
});
