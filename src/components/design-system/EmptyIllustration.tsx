import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import botanicalSwatch from '../../assets/swatches/botanical.jpg';
import checkSwatch from '../../assets/swatches/check.jpg';
import linenSwatch from '../../assets/swatches/linen.jpg';
import { colors, radii, shadows, spacing } from '../../theme/theme';
import { Icon, type IconComponent } from './Icon';

export interface EmptyIllustrationProps {
  /** Replaces the picture on the front card. */
  icon?: IconComponent;
  /** The pictures on the left, front and right cards. Fabric swatches by default. */
  images?: readonly [BundledAsset, BundledAsset, BundledAsset];
}

export function EmptyIllustration({
  icon,
  images = [checkSwatch, linenSwatch, botanicalSwatch],
}: EmptyIllustrationProps): ReactElement {
  const [leftImage, frontImage, rightImage] = images;
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.leftCard]}>
        <Image source={leftImage} style={styles.picture} />
      </View>
      <View style={[styles.card, styles.rightCard]}>
        <Image source={rightImage} style={styles.picture} />
      </View>
      <View style={styles.card}>
        {icon ? (
          <View style={[styles.picture, styles.iconBackground]}>
            <Icon icon={icon} color="textOnSecondary" size={36} />
          </View>
        ) : (
          <Image source={frontImage} style={styles.picture} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: 240,
    height: 172,
    alignItems: 'center',
    marginBottom: spacing.md,
  },
  card: {
    position: 'absolute',
    width: 112,
    height: 148,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  leftCard: {
    transform: [{ translateX: -52 }, { translateY: 14 }, { rotate: '-15deg' }],
  },
  rightCard: {
    transform: [{ translateX: 52 }, { translateY: 14 }, { rotate: '15deg' }],
  },
  picture: { width: '100%', height: '100%', borderRadius: radii.tile },
  iconBackground: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.secondary,
  },
});
