import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ReadOnlyBanner } from '../../components/design-system';
import { isFinalStatus } from '../../domain/orders/orderStatus';
import {
  hasOutdatedPrices,
  updatePrices,
} from '../../domain/orders/updatePrices';
import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import { useOrderEditor } from './OrderEditorContext';

export function OrderBanners(): ReactElement | null {
  const { t } = useTranslation();
  const { summary, isReadOnly } = useOrderEditor();
  const { status } = summary;
  if (isFinalStatus(status)) {
    return (
      <Banner
        testID="order-read-only"
        tone="neutral"
        icon={Lock}
        message={t(`orders.final.${status}.notice`)}
      />
    );
  }
  if (isReadOnly) {
    return <ReadOnlyBanner />;
  }
  return status === 'draft' ? <OutdatedPricesBanner /> : null;
}

function OutdatedPricesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { summary, applyEdit } = useOrderEditor();
  const products = useRecords('product');
  const settings = useSettings();
  const data = useDeferredValue(summary.data);
  const isOutdated = useMemo(
    () => hasOutdatedPrices({ order: data, products, settings }),
    [data, products, settings],
  );
  // A payment has no currency of its own, so changing the order's would change what was paid.
  const isCurrencyLocked =
    summary.payments.length > 0 && data.currency !== settings.currency;
  if (!isOutdated || isCurrencyLocked) {
    return null;
  }

  return (
    <Banner
      tone="accent"
      icon={RefreshCw}
      message={t('orders.outdated.message')}
      actions={[
        {
          testID: 'order-update-prices',
          label: t('orders.outdated.action'),
          onPress: () =>
            applyEdit(
              order => updatePrices({ order, products, settings }),
              t('orders.outdated.done'),
            ),
        },
      ]}
    />
  );
}
