import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getEntryData,
  getImageKeys,
  isProduct,
  type CatalogueEntry,
} from '../../domain/products/catalogue';
import { isCutoutCategory } from '../../domain/products/categories';
import { colors } from '../../theme/theme';
import { MediaImage } from '../media/MediaImage';

interface ProductImageProps
  extends Pick<
    ComponentProps<typeof MediaImage>,
    'size' | 'style' | 'isBadgeHidden' | 'children'
  > {
  entry: CatalogueEntry;
  imageIndex?: number;
}

/** A material fills the frame; furniture is shown whole. */
export function ProductImage({
  entry,
  imageIndex = 0,
  style,
  ...imageProps
}: ProductImageProps): ReactElement {
  const isCutout = isCutoutCategory(getEntryData(entry).category);
  return (
    <View style={[styles.frame, style]}>
      <MediaImage
        {...imageProps}
        mediaKey={getImageKeys(entry)[imageIndex]}
        source={isProduct(entry) ? 'account' : 'library'}
        isPending={isProduct(entry) && entry.isPending}
        resizeMode={isCutout ? 'contain' : 'cover'}
        style={isCutout ? styles.cutout : StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  cutout: {
    position: 'absolute',
    top: '4%',
    right: '4%',
    bottom: '4%',
    left: '4%',
  },
});
