import {
  joinTextParts,
  useRowText,
} from '../../../../components/orders/useRowText';
import { estimateLayer } from '../../../../domain/pricing/estimate';
import { useSettings } from '../../../../hooks/useSettings';
import { useLayerEditor } from '../../context/LayerEditorContext';

/** Returns the selected layer's products and their quantities: "Hessian weave · 3 rolls". */
export function useUsageSummary(): string {
  const { layer } = useLayerEditor();
  const { formatQuantity } = useRowText();
  const { rows } = estimateLayer({ layer, settings: useSettings() });
  return joinTextParts(
    rows
      .filter(row => row.product)
      .flatMap(row => [row.name, formatQuantity(row)]),
  );
}
