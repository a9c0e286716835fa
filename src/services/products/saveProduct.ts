import { selectChangedFields } from '../../domain/changedFields';
import {
  convertToProductData,
  type ProductFormValues,
} from '../../domain/products/productForm';
import type { Product } from '../../domain/records';
import type { AccountServices } from '../session/AccountServices';
import { completeTexture } from './productTextures';

type ProductStores = Pick<AccountServices, 'mediaStore' | 'recordStore'>;

export async function createProduct(
  { mediaStore, recordStore }: ProductStores,
  values: ProductFormValues,
): Promise<Product> {
  const data = await completeTexture(mediaStore, convertToProductData(values));
  return recordStore.createRecord('product', data);
}

/** Writes only the fields that differ from `initialValues`, which keeps another device's edits. */
export async function updateProduct(
  { mediaStore, recordStore }: ProductStores,
  productId: string,
  initialValues: ProductFormValues,
  values: ProductFormValues,
): Promise<Product> {
  const data = await completeTexture(mediaStore, convertToProductData(values));
  return recordStore.updateRecord(
    'product',
    productId,
    selectChangedFields(convertToProductData(initialValues), data),
  );
}
