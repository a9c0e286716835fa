import { useRowText } from '../../../../components/orders/useRowText';
import { estimateLayer } from '../../../../domain/pricing/estimate';
import { joinTextParts } from '../../../../domain/text';
import { useSettings } from '../../../../hooks/useSettings';
import { useLayerEditor } from '../../context/LayerEditorContext';

/** Returns the selected layer's products and their quantities: "Hessian weave · 3 rolls". */
export function useUsageSummary(): string {
  const { layer } = useLayerEditor();
  const { formatQuantity } = useRowText();
  const { rows } = estimateLayer({ layer, settings: useSettings() });
  const productRows = rows.filter(row => row.product);
  const names = productRows.map(row => row.name);
  const quantities = productRows
    .map(formatQuantity)
    .filter(Boolean)
    .join(' + ');
  // Several names would push the quantities off the line.
  return joinTextParts(
    names.length > 1 ? [quantities, ...names] : [...names, quantities],
  );
}
