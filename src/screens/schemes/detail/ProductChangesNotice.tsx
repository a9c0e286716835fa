import isDeepEqual from 'fast-deep-equal';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useSaveFeedback } from '../../../components/design-system';
import { useSchemeRenderer } from '../../../components/scene/useSchemeRenderer';
import type { Scheme } from '../../../domain/records';
import {
  applyProductChanges,
  findProductChanges,
  type ProductChange,
} from '../../../domain/schemes/productChanges';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useDeletedRecords } from '../../../hooks/useDeletedRecords';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useRecords';

/** Lists the products that changed since the scheme took its snapshots, and offers to update them. */
export function ProductChangesNotice({
  scheme: { id, data },
}: {
  scheme: Scheme;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormat();
  const { recordStore } = useAccountServices();
  const { renderThumbnail } = useSchemeRenderer();
  const runSave = useSaveFeedback();
  const liveProducts = useRecords('product');
  const deletedProducts = useDeletedRecords('product');
  const changes = useMemo(() => {
    const products = [...liveProducts, ...deletedProducts];
    return findProductChanges(data.layers, productId =>
      products.find(product => product.id === productId),
    );
  }, [data.layers, deletedProducts, liveProducts]);

  function describeChange({ snapshot, current }: ProductChange): string {
    const { name } = snapshot;
    if (!current) {
      return t('schemes.changes.removed', { name });
    }
    const oldPrice = formatUnitPrice(snapshot.price ?? '0', snapshot.unit);
    const newPrice = formatUnitPrice(current.price ?? '0', current.unit);
    return oldPrice === newPrice
      ? t('schemes.changes.edited', { name })
      : t('schemes.changes.repriced', { name, oldPrice, newPrice });
  }

  async function updateProducts(): Promise<void> {
    await recordStore.editRecord('scheme', id, scheme => ({
      layers: applyProductChanges(scheme.data.layers, changes),
      thumbKey: null,
    }));
    const renderedData = recordStore.requireRecord('scheme', id).data;
    const thumbKey = await renderThumbnail(renderedData);
    // The scheme can be edited or deleted while its thumbnail is drawn.
    await recordStore.editRecord('scheme', id, scheme =>
      !scheme.deleted && isDeepEqual(scheme.data.layers, renderedData.layers)
        ? { thumbKey }
        : null,
    );
  }

  if (changes.length === 0) {
    return null;
  }
  const updateAction = {
    testID: 'scheme-update-products',
    label: t('schemes.changes.update'),
    onPress: () => runSave(updateProducts, t('schemes.changes.updated')),
  };
  const canUpdate = changes.some(change => change.current);
  return (
    <Banner
      testID="product-changes"
      tone={canUpdate ? 'warning' : 'neutral'}
      icon={RefreshCw}
      title={t('schemes.changes.title', { count: changes.length })}
      message={changes.map(describeChange).join('\n')}
      actions={canUpdate ? [updateAction] : []}
    />
  );
}
