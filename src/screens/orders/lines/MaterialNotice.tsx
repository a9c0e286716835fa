import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type LabeledAction } from '../../../components/design-system';
import {
  updateMaterial,
  type MaterialChanges,
  type MaterialTarget,
} from '../../../domain/orders/materials';
import { fillRollSizes } from '../../../domain/orders/updatePrices';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useFormat } from '../../../hooks/useFormat';
import { useRecord } from '../../../hooks/useRecord';
import { useOrderEditor } from '../OrderEditorContext';

export interface MaterialProps {
  row: PricedRow;
  target: MaterialTarget;
}

/** Explains a row's blocker or warning, and offers the edit that resolves it. */
export function MaterialNotice({
  row,
  target,
}: MaterialProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMetres } = useFormat();
  const { recordStore } = useAccountServices();
  const { applyEdit, openSheet } = useOrderEditor();
  const product = useRecord('product', row.product?.productId);
  const notice = row.blocker ?? row.warning;

  function openMaterialSheet(): void {
    openSheet({ name: 'material', target, row });
  }

  function saveChanges(changes: MaterialChanges): void {
    applyEdit(order => updateMaterial(order, target, changes));
  }

  function editProduct(productId: string): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      applyEdit(order =>
        fillRollSizes(order, recordStore.requireRecord('product', productId)),
      );
    });
    navigation.navigate('ProductForm', { productId });
  }

  let action: Omit<LabeledAction, 'testID'> | undefined;
  switch (notice) {
    case 'missingRollSize':
      action =
        product && !product.deleted
          ? {
              label: t('orders.notice.editProduct'),
              onPress: () => editProduct(product.id),
            }
          : {
              label: t('orders.notice.enterQuantity'),
              onPress: openMaterialSheet,
            };
      break;
    case 'missingPrice':
      action = {
        label: t('orders.notice.enterPrice'),
        onPress: openMaterialSheet,
      };
      break;
    case 'belowCalculatedQuantity':
      action = {
        label: t('orders.notice.useCalculatedQuantity'),
        onPress: () => saveChanges({ quantityOverride: null }),
      };
      break;
    case 'fabricTooShort':
      action = {
        label: t('orders.row.cutInWidths'),
        onPress: () =>
          saveChanges({ isCutInWidths: true, quantityOverride: null }),
      };
      break;
    case 'noTrimmingMargin': {
      const quantityOverride = Big(row.calculatedQuantity ?? 0)
        .plus(1)
        .toFixed();
      action = {
        label: t('orders.notice.addRoll'),
        onPress: () => saveChanges({ quantityOverride }),
      };
      break;
    }
    case 'wallHigherThanRoll':
    case 'wallHigherThanCloth':
      break;
    default:
      return null;
  }

  return (
    <Banner
      testID="row-notice"
      message={t(`orders.notice.${notice}`, {
        name: row.name,
        rollWidth: formatMetres(row.product?.rollWidthM ?? '0'),
      })}
      actions={action && [{ ...action, testID: 'row-notice-action' }]}
    />
  );
}
