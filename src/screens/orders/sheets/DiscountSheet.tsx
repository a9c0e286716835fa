import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormDecimalField, FormSheet } from '../../../components/forms';
import { createDiscountSchema } from '../../../domain/orders/orderValidation';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';

export function DiscountSheet({
  visibility,
}: OrderSheetProps<'discount'>): ReactElement {
  const { t } = useTranslation();
  const { summary, formatAmount, applyEdit } = useOrderEditor();
  const { currency } = summary.data;
  const { subtotal, discount } = summary.priced;
  const textValues = { subtotal: formatAmount(subtotal) };

  return (
    <FormSheet
      {...visibility}
      testID="discount-sheet"
      title={t('orders.totals.discount')}
      subtitle={t('orders.discount.subtotal', textValues)}
      schema={object({
        discount: createDiscountSchema({
          subtotal,
          currency,
          limitMessage: t('orders.discount.tooLarge', textValues),
        }),
      })}
      initialValues={{ discount: Number(discount) === 0 ? '' : discount }}
      onSave={values =>
        applyEdit(order => ({ ...order, discount: values.discount || '0' }))
      }
    >
      <FormDecimalField
        testID="discount-amount"
        name="discount"
        label={t('orders.discount.label')}
        suffix={currency}
      />
    </FormSheet>
  );
}
