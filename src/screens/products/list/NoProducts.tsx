import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/design-system';

interface NoProductsProps {
  /** The account has products, but none in the selected category. */
  isFiltered: boolean;
  onAdd: () => void;
  onBrowseLibrary: () => void;
}

export function NoProducts({
  isFiltered,
  onAdd,
  onBrowseLibrary,
}: NoProductsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="products-empty"
      title={t(
        isFiltered ? 'products.empty.categoryTitle' : 'products.empty.title',
      )}
      message={t(
        isFiltered
          ? 'products.empty.categoryMessage'
          : 'products.empty.message',
      )}
      actions={[
        {
          testID: 'products-empty-add',
          label: t('products.add.title'),
          onPress: onAdd,
        },
        {
          testID: 'products-empty-browse',
          label: t('products.empty.browse'),
          onPress: onBrowseLibrary,
        },
      ]}
    />
  );
}
