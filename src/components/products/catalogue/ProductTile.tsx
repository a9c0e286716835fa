import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  getEntryData,
  hasImage,
  isProduct,
  type CatalogueEntry,
} from '../../../domain/products/catalogue';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import {
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme/theme';
import { Badge, Icon, Text, Touchable } from '../../design-system';
import { LoadingOverlay } from '../LoadingOverlay';
import { ProductImage } from '../ProductImage';

const MAX_FONT_SCALE = 2;

/** The picture, the name, the caption and the gap to the next row. Large text has two lines for each. */
export function useTileHeight(size: number): number {
  const { fontScale } = useWindowDimensions();
  const lineCount = useLayout().hasLargeText ? 2 : 1;
  const textHeight =
    lineCount * (typography.label.lineHeight + typography.caption.lineHeight);
  return Math.ceil(
    size +
      spacing.sm +
      textHeight * Math.min(fontScale, MAX_FONT_SCALE) +
      spacing.lg,
  );
}

interface ProductTileProps {
  entry: CatalogueEntry;
  size: number;
  height: number;
  isSelected: boolean;
  /** The entry is a library item that the user has copied. */
  isAdded: boolean;
  isLoading: boolean;
  onPress: () => void;
  testID: string;
}

export function ProductTile({
  entry,
  size,
  height,
  isSelected,
  isAdded,
  isLoading,
  onPress,
  testID,
}: ProductTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormat();
  const { hasLargeText } = useLayout();
  const { name, model, category, unit } = getEntryData(entry);
  const detail = isProduct(entry)
    ? formatUnitPrice(entry.data.price, unit)
    : t(`common.category.${category}`);

  return (
    <Touchable
      testID={testID}
      aria-busy={isLoading}
      onPress={onPress}
      style={{ width: size, height }}
    >
      <View style={styles.picture}>
        <ProductImage entry={entry} style={[styles.image, { height: size }]}>
          {!hasImage(entry) && (
            <Text aria-hidden variant="caption" color="textSecondary">
              {t('products.images.none')}
            </Text>
          )}
        </ProductImage>
        <View style={styles.badges}>
          {isSelected && (
            <View
              accessible
              role="img"
              aria-label={t('products.selected')}
              style={styles.checkMark}
            >
              <Icon icon={Check} color="textInverse" size={sizes.iconSmall} />
            </View>
          )}
          {isAdded && (
            <Badge
              tone="success"
              icon={Check}
              label={t('library.addedBadge')}
            />
          )}
        </View>
        {isLoading && <LoadingOverlay />}
      </View>
      <Text variant="label" numberOfLines={hasLargeText ? 2 : 1}>
        {name}
      </Text>
      <View style={!hasLargeText && styles.caption}>
        {model ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.model}
          >
            {model}
          </Text>
        ) : null}
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.detail}
        >
          {model && !hasLargeText ? `· ${detail}` : detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { marginBottom: spacing.sm },
  image: { borderRadius: radii.tile },
  badges: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  checkMark: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  caption: { flexDirection: 'row', gap: spacing.xs },
  // A long model is cut before the price is.
  model: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: '100%' },
});
