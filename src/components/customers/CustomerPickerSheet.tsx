import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetContainer } from '../design-system';
import { CustomerPicker, type CustomerPickerProps } from './CustomerPicker';

interface CustomerPickerSheetProps extends CustomerPickerProps {
  isVisible: boolean;
  /** Also called before `onSelect` and `onClear`. */
  onClose: () => void;
}

export function CustomerPickerSheet({
  isVisible,
  onClose,
  onSelect,
  onClear,
  isQueryRequired,
}: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectCustomer(customerId: string): void {
    onClose();
    onSelect(customerId);
  }

  function clearCustomer(): void {
    onClose();
    onClear?.();
  }

  return (
    <SheetContainer
      testID="customer-picker"
      isTall
      isVisible={isVisible}
      title={t('customers.picker.title')}
      onClose={onClose}
    >
      <CustomerPicker
        isQueryRequired={isQueryRequired}
        onSelect={selectCustomer}
        onClear={onClear && clearCustomer}
      />
    </SheetContainer>
  );
}
