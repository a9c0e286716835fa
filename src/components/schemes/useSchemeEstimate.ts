import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { estimateScheme, type Estimate } from '../../domain/pricing/estimate';
import type { Layer } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';

export interface SchemeEstimate extends Estimate {
  /** "≈ $1,425.30", or null while nothing is priced. */
  totalText: string | null;
  /** "Estimate", with the number of products that it leaves out. */
  caption: string;
}

/** Returns a function that prices layers with the account's settings and formats the total. */
export function useSchemeEstimator(): (
  layers: readonly Layer[],
) => SchemeEstimate {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const settings = useSettings();
  const products = useRecords('product');

  return useCallback(
    layers => {
      const estimate = estimateScheme({ layers, settings, products });
      const value = formatMoney(estimate.total);
      const totalText = estimate.isApproximate
        ? t('pricing.approximate', { value })
        : value;
      const count = estimate.unpricedCount;
      return {
        ...estimate,
        totalText: estimate.rows.some(row => row.amount) ? totalText : null,
        caption:
          count > 0
            ? t('schemes.estimateUnpriced', { count })
            : t('schemes.estimate'),
      };
    },
    [formatMoney, products, settings, t],
  );
}

export function useSchemeEstimate(layers: readonly Layer[]): SchemeEstimate {
  const estimateLayers = useSchemeEstimator();
  return useMemo(() => estimateLayers(layers), [estimateLayers, layers]);
}
