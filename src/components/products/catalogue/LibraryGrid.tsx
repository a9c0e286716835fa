import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filterByCategories } from '../../../domain/products/catalogue';
import type { ProductCategory } from '../../../domain/records';
import { useLibrary } from '../../../hooks/useLibrary';
import { useRecords } from '../../../hooks/useRecords';
import { spacing } from '../../../theme/theme';
import { EmptyState, Skeleton } from '../../design-system';
import { ProductGrid, type GridProps } from './ProductGrid';
import type { GridLayout } from './useGridLayout';

const SKELETON_ROW_COUNT = 3;
const STATUS_ICONS = {
  offline: CloudOff,
  failed: CloudAlert,
  downloaded: SwatchBook,
};

interface LibraryGridProps extends GridProps {
  categories: readonly ProductCategory[];
}

export function LibraryGrid({
  categories,
  ...gridProps
}: LibraryGridProps): ReactElement {
  const { t } = useTranslation();
  const { items, status, retryDownload } = useLibrary();
  const products = useRecords('product');
  const entries = useMemo(
    () => filterByCategories(items, categories),
    [categories, items],
  );
  const addedIds = useMemo(
    () =>
      new Set(products.flatMap(product => product.data.libraryItemId ?? [])),
    [products],
  );
  const emptyStatus = items.length > 0 ? 'downloaded' : status;
  const retryAction = {
    testID: 'library-retry',
    label: t('common.retry'),
    onPress: retryDownload,
  };

  const emptyState =
    emptyStatus === 'loading' ? (
      <SkeletonGrid {...gridProps.layout} />
    ) : (
      <EmptyState
        testID={`library-${emptyStatus}`}
        icon={STATUS_ICONS[emptyStatus]}
        title={t(`library.${emptyStatus}.title`)}
        message={t(`library.${emptyStatus}.message`)}
        actions={emptyStatus === 'failed' ? [retryAction] : []}
      />
    );

  return (
    <ProductGrid
      {...gridProps}
      entries={entries}
      addedIds={addedIds}
      emptyState={emptyState}
    />
  );
}

function SkeletonGrid({ columnCount, tileSize }: GridLayout): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID="library-loading"
      accessible
      role="progressbar"
      aria-label={t('library.loading')}
      style={styles.skeletons}
    >
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonTile}>
          <Skeleton style={{ width: tileSize, height: tileSize }} />
          <Skeleton style={styles.skeletonName} />
          <Skeleton style={styles.skeletonCaption} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.lg,
  },
  skeletonTile: { gap: spacing.sm },
  skeletonName: { width: '70%', height: spacing.lg },
  skeletonCaption: { width: '45%', height: spacing.md },
});
