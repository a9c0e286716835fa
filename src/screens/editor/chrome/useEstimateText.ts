import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { estimateScheme } from '../../../domain/pricing/estimate';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useRecords';
import { useSettings } from '../../../hooks/useSettings';
import { useEditor } from '../context/EditorContext';

interface EstimateText {
  /** "≈ $1,425.30", or null while nothing is priced. */
  total: string | null;
  /** "Estimate", with the number of products that it leaves out. */
  caption: string;
  hasOrderLines: boolean;
}

/** Words the running estimate of the whole scheme. */
export function useEstimateText(): EstimateText {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { layers } = useEditor().scheme;
  const settings = useSettings();
  const products = useRecords('product');
  const { total, rows, lines, isApproximate, unpricedCount } = useMemo(
    () => estimateScheme({ layers, settings, products }),
    [layers, settings, products],
  );

  const value = formatMoney(total);
  const totalText = isApproximate ? t('pricing.approximate', { value }) : value;
  return {
    total: rows.some(row => row.amount) ? totalText : null,
    caption:
      unpricedCount > 0
        ? t('editor.estimateUnpriced', { count: unpricedCount })
        : t('editor.estimate'),
    hasOrderLines: lines.length > 0,
  };
}
