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
import { OtherCurrencyBanner } from './OtherCurrencyBanner';

export function OrderBanners(): ReactElement | null {
  const { t } = useTranslation();
  const { summary, isReadOnly } = useOrderEditor();
  const { currency } = useSettings();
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
  if (summary.data.currency !== currency) {
    return <OtherCurrencyBanner />;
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
  if (!isOutdated) {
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
