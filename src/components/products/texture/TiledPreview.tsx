import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Size } from '../../../domain/geometry';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, spacing } from '../../../theme/theme';
import { Badge } from '../../design-system';
import { LoadingOverlay } from '../LoadingOverlay';
import type { PreviewTile } from './useTilePreview';

const COLUMN_COUNT = 4;

interface TiledPreviewProps {
  tile: PreviewTile | null;
  /** Null while the typed width is invalid. */
  sampleWidthM: number | null;
  size: Size;
  isPending: boolean;
}

export function TiledPreview({
  tile,
  sampleWidthM,
  size,
  isPending,
}: TiledPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  return (
    <View
      testID="texture-preview"
      accessible
      role="img"
      aria-label={t('products.texture.preview')}
      aria-busy={isPending}
      style={[styles.frame, size]}
    >
      {tile && <TileCopies tile={tile} size={size} />}
      {tile && sampleWidthM !== null && (
        <View style={styles.scale}>
          <Badge
            label={t('products.texture.previewWidth', {
              width: formatMetres(
                (COLUMN_COUNT * tile.relativeSize.width * sampleWidthM).toFixed(
                  2,
                ),
              ),
            })}
          />
        </View>
      )}
      {isPending && <LoadingOverlay />}
    </View>
  );
}

function TileCopies({
  tile,
  size,
}: {
  tile: PreviewTile;
  size: Size;
}): ReactElement {
  // Whole points leave no hairline between two copies.
  const width = Math.ceil(size.width / COLUMN_COUNT);
  const height = Math.ceil(
    (width * tile.relativeSize.height) / tile.relativeSize.width,
  );
  const copyCount = COLUMN_COUNT * Math.ceil(size.height / height);
  return (
    <View style={[styles.copies, { width: width * COLUMN_COUNT }]}>
      {Array.from({ length: copyCount }, (_, index) => (
        <Image
          key={index}
          source={{ uri: tile.uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={{ width, height }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  copies: { flexDirection: 'row', flexWrap: 'wrap' },
  scale: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
