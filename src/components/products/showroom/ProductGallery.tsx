import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Size } from '../../../domain/geometry';
import {
  getEntryData,
  getImageKeys,
  isProduct,
  type CatalogueEntry,
} from '../../../domain/products/catalogue';
import { colors, radii, shadows, sizes, spacing } from '../../../theme/theme';
import { Icon, Touchable } from '../../design-system';
import { ProductImage } from '../ProductImage';
import { ImagePager, type ImagePagerHandle } from './ImagePager';

interface ProductGalleryProps {
  entry: CatalogueEntry;
  size: Size;
  /** Shown when the entry has no image. */
  emptyContent?: ReactNode;
}

export function ProductGallery({
  entry,
  size,
  emptyContent,
}: ProductGalleryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pagerRef = useRef<ImagePagerHandle>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const imageKeys = getImageKeys(entry);
  // An edit can remove the image that was on screen.
  const pageIndex = Math.min(scrolledIndex, imageKeys.length - 1);

  function openViewer(initialIndex: number): void {
    navigation.navigate('ProductImages', {
      title: getEntryData(entry).name,
      source: isProduct(entry) ? 'account' : 'library',
      imageKeys,
      initialIndex,
    });
  }

  if (imageKeys.length === 0) {
    return (
      <View
        style={[
          styles.frame,
          styles.emptyFrame,
          { width: size.width, minHeight: size.height },
        ]}
      >
        {emptyContent}
      </View>
    );
  }

  return (
    <View style={[styles.frame, size]}>
      <ImagePager
        ref={pagerRef}
        testID="product-gallery"
        pageCount={imageKeys.length}
        pageIndex={pageIndex}
        size={size}
        onPageChange={setScrolledIndex}
        renderPage={index => (
          <Touchable
            testID={`gallery-image-${index}`}
            aria-label={t('products.images.enlarge', { number: index + 1 })}
            onPress={() => openViewer(index)}
          >
            <ProductImage
              entry={entry}
              imageIndex={index}
              size="full"
              style={size}
            />
          </Touchable>
        )}
      />
      <View style={styles.zoomHint}>
        <Icon icon={Maximize2} size={sizes.iconSmall} />
      </View>
      {imageKeys.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.thumbnails}
        >
          <View role="radiogroup" style={styles.thumbnailRow}>
            {imageKeys.map((key, index) => (
              <Touchable
                key={key}
                testID={`gallery-thumbnail-${index}`}
                role="radio"
                aria-label={t('products.images.numbered', {
                  number: index + 1,
                })}
                aria-checked={index === pageIndex}
                onPress={() => pagerRef.current?.showPage(index)}
                style={[
                  styles.thumbnail,
                  index === pageIndex && styles.selectedThumbnail,
                ]}
              >
                <ProductImage
                  entry={entry}
                  imageIndex={index}
                  isBadgeHidden
                  style={styles.thumbnailImage}
                />
              </Touchable>
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  emptyFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  zoomHint: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayLight,
    pointerEvents: 'none',
  },
  thumbnails: { position: 'absolute', left: 0, bottom: 0, maxWidth: '84%' },
  thumbnailRow: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  thumbnail: {
    padding: 2,
    borderRadius: radii.small + 2,
    backgroundColor: colors.surface,
    boxShadow: shadows.thumb,
  },
  selectedThumbnail: {
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
  thumbnailImage: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
  },
});
