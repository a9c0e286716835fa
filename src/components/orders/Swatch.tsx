import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductSnapshot } from '../../domain/records';
import { colors, radii, sizes } from '../../theme/theme';
import { Icon, type IconComponent } from '../design-system';
import { MediaImage } from '../media/MediaImage';

interface SwatchProps {
  product?: ProductSnapshot | null;
  /** Shown when there is no picture. */
  icon: IconComponent;
}

export function Swatch({ product, icon }: SwatchProps): ReactElement {
  const mediaKey = product?.imageKey ?? product?.textureKey;
  if (mediaKey) {
    return (
      <MediaImage mediaKey={mediaKey} size="thumbnail" style={styles.swatch} />
    );
  }
  return (
    <View style={[styles.swatch, styles.placeholder]}>
      <Icon icon={icon} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
});
