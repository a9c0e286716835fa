import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../design-system';

/** Replaces a screen whose product was deleted, or was saved by a newer version of the app. */
export function MissingProductScreen({
  reason,
}: {
  reason: 'deleted' | 'readOnly';
}): ReactElement {
  const { t } = useTranslation();
  const isDeleted = reason === 'deleted';
  return (
    <UnavailableScreen
      testID="product-missing"
      icon={SwatchBook}
      title={t(
        isDeleted
          ? 'products.detail.missingTitle'
          : 'products.detail.newerTitle',
      )}
      message={t(
        isDeleted ? 'products.detail.missingMessage' : 'common.readOnly',
      )}
    />
  );
}
