import type { ReactElement } from 'react';
import { Sheet } from '../design-system';
import { ProductStrip, type ProductChoiceProps } from './ProductStrip';

interface ProductPickerSheetProps extends ProductChoiceProps {
  isVisible: boolean;
  /** Also called before `onSelect`. */
  onClose: () => void;
  title: string;
}

export function ProductPickerSheet({
  isVisible,
  onClose,
  title,
  onSelect,
  ...choiceProps
}: ProductPickerSheetProps): ReactElement {
  return (
    <Sheet
      testID="product-picker"
      isVisible={isVisible}
      title={title}
      onClose={onClose}
    >
      <ProductStrip
        {...choiceProps}
        testID="product-picker-list"
        onSelect={snapshot => {
          onClose();
          onSelect(snapshot);
        }}
      />
    </Sheet>
  );
}
