import type { ReactElement } from 'react';
import type { SliderProps } from '../../../components/design-system';
import type { Layer } from '../../../domain/records';
import { LiveSlider } from './LiveSlider';

interface ParamSliderProps<L extends Layer>
  extends Omit<SliderProps, 'value' | 'onDrag' | 'onCommit'> {
  param: keyof L['params'] & string;
  /** Slider units per unit of the parameter, such as 100 for a percentage. */
  scale?: number;
}

/** A live slider for one numeric field of the selected layer's `params`. */
export function ParamSlider<L extends Layer>({
  param,
  scale = 1,
  ...sliderProps
}: ParamSliderProps<L>): ReactElement {
  return (
    <LiveSlider<L>
      {...sliderProps}
      getValue={({ params }: { params: L['params'] }) =>
        Math.round(Number(params[param]) * scale)
      }
      setValue={(layer, value) => {
        'worklet';
        return {
          ...layer,
          params: { ...layer.params, [param]: value / scale },
        };
      }}
    />
  );
}
