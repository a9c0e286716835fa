import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSpace } from '../../domain/orders/createOrder';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { useCreateOrder } from './useCreateOrder';

interface StartOrderFlow {
  /** Opens a new empty order. Without `customerId` it first asks for the customer. */
  startOrder: (customerId?: string) => Promise<void>;
  /** The calling screen renders this. */
  sheets: ReactElement;
}

export function useStartOrder(): StartOrderFlow {
  const { t } = useTranslation();
  const createOrder = useCreateOrder();
  const [step, setStep] = useState<'idle' | 'pickingCustomer' | 'saving'>(
    'idle',
  );

  async function startOrder(customerId?: string): Promise<void> {
    if (!customerId) {
      setStep('pickingCustomer');
    } else if (step !== 'saving') {
      setStep('saving');
      await createOrder(customerId, createSpace(t('orders.firstSpaceName')));
      setStep('idle');
    }
  }

  return {
    startOrder,
    sheets: (
      <CustomerPickerSheet
        isVisible={step === 'pickingCustomer'}
        onClose={() => setStep('idle')}
        onSelect={startOrder}
      />
    ),
  };
}
