import { useTranslation } from 'react-i18next';
import { useRowText } from '../../../../components/orders/useRowText';
import { estimateLayer } from '../../../../domain/pricing/estimate';
import type { CurtainLayer } from '../../../../domain/records';
import { joinTextParts } from '../../../../domain/text';
import { useSettings } from '../../../../hooks/useSettings';

/** "Pinch pleat · 16.4 m main · 7.8 m sheer" */
export function useCurtainSummary(layer: CurtainLayer): string {
  const { t } = useTranslation();
  const { formatQuantity } = useRowText();
  const { rows } = estimateLayer({ layer, settings: useSettings() });
  const quantities = rows.map(row =>
    row.quantity && (row.role === 'main' || row.role === 'sheer')
      ? t(`curtain.summary.${row.role}`, { quantity: formatQuantity(row) })
      : null,
  );
  return joinTextParts([t(`pricing.style.${layer.templateId}`), ...quantities]);
}
