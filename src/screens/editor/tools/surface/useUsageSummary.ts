import { useRowText } from '../../../../components/orders/useRowText';
import { estimateLayer } from '../../../../domain/pricing/estimate';
import { joinTextParts } from '../../../../domain/text';
import { useSettings } from '../../../../hooks/useSettings';
import { useLayerEditor } from '../../context/LayerEditorContext';

/** Returns the selected layer's quantities and products: "3 rolls · Hessian weave". */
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
  // The quantities come first, so a long name does not push them off the line.
  return joinTextParts([quantities, ...names]);
}
