import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductPickerSheet } from '../../../components/products/ProductPickerSheet';
import { getProductFields } from '../../../domain/orders/createLines';
import {
  getMaterialCategories,
  updateMaterial,
} from '../../../domain/orders/materials';
import type { ProductSnapshot } from '../../../domain/records';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { useOrderPricing } from '../useOrderPricing';

export function MaterialPickerSheet({
  target,
  visibility,
}: OrderSheetProps<'materialPicker'>): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useOrderEditor();
  const { adaptProduct } = useOrderPricing();
  const isPart = target.kind === 'curtain';
  const { productId } = isPart ? target.part : target.line;

  function selectProduct(product: ProductSnapshot): void {
    if (product.productId !== productId) {
      const changes = {
        ...getProductFields(adaptProduct(product)),
        ...(isPart && { isCutInWidths: false }),
      };
      applyEdit(order => updateMaterial(order, target, changes));
    }
  }

  return (
    <ProductPickerSheet
      {...visibility}
      title={t(
        isPart ? 'orders.row.chooseFabric' : 'orders.row.chooseWallProduct',
      )}
      categories={getMaterialCategories(target)}
      selectedProductId={productId}
      onSelect={selectProduct}
    />
  );
}
