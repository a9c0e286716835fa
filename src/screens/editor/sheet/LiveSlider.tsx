import type { ReactElement } from 'react';
import { Slider, type SliderProps } from '../../../components/design-system';
import type { Layer } from '../../../domain/records';
import { useCanvasValues } from '../context/CanvasContext';
import { useLayerEditor } from '../context/LayerEditorContext';

interface LiveSliderProps<L extends Layer>
  extends Omit<SliderProps, 'value' | 'onDrag' | 'onCommit'> {
  getValue: (layer: L) => number;
  /** A worklet. */
  setValue: (layer: L, value: number) => L;
}

/** A slider for a value of the selected layer. The photo follows it, and release is one undo step. */
export function LiveSlider<L extends Layer>({
  getValue,
  setValue,
  ...sliderProps
}: LiveSliderProps<L>): ReactElement {
  const { layer, liveLayer, previewLayer, updateLayer } = useLayerEditor<L>();
  const { isGestureActive } = useCanvasValues();
  return (
    <Slider
      {...sliderProps}
      value={getValue(layer)}
      onDrag={value => {
        'worklet';
        previewLayer(setValue(liveLayer.get(), value));
      }}
      onCommit={value => {
        isGestureActive.set(false);
        updateLayer(current => setValue(current, value));
      }}
    />
  );
}
