import { useRef, type ComponentProps, type ReactElement } from 'react';
import { LiveDecimalField } from '../../../components/design-system';
import type { DecimalString, Layer } from '../../../domain/records';
import { useLayerEditor } from '../context/LayerEditorContext';

interface LayerDecimalFieldProps<L extends Layer>
  extends Omit<
    ComponentProps<typeof LiveDecimalField>,
    'onCommit' | 'onReject'
  > {
  setValue: (layer: L, value: DecimalString | null) => L;
  /** Copies the fields that `setValue` changes from `previousLayer`. */
  restoreValue: (layer: L, previousLayer: L) => L;
}

/** A number field for the selected layer. The photo follows each keystroke, and all are one undo step. */
export function LayerDecimalField<L extends Layer>({
  setValue,
  restoreValue,
  onChange,
  ...fieldProps
}: LayerDecimalFieldProps<L>): ReactElement {
  const { layer, updateLayer, amendLayer } = useLayerEditor<L>();
  // Set from the first keystroke until the field loses focus.
  const previousLayerRef = useRef<L | null>(null);

  function applyValue(value: DecimalString | null): void {
    previousLayerRef.current ??= layer;
    const applyUpdate =
      layer === previousLayerRef.current ? updateLayer : amendLayer;
    applyUpdate(current => setValue(current, value));
    onChange?.(value);
  }

  function finishTyping(): void {
    previousLayerRef.current = null;
  }

  /** Typing "270" applies "2" before the text becomes invalid. */
  function revertTyping(): void {
    const previousLayer = previousLayerRef.current;
    if (previousLayer) {
      amendLayer(current => restoreValue(current, previousLayer));
    }
    finishTyping();
  }

  return (
    <LiveDecimalField
      {...fieldProps}
      onChange={applyValue}
      onCommit={finishTyping}
      onReject={revertTyping}
    />
  );
}
