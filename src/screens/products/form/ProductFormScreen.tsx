import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextField } from '../../../components/forms';
import { ProductFields } from '../../../components/products/ProductFields';
import { MissingProductScreen } from '../../../components/products/showroom/MissingProductScreen';
import { PRODUCT_CATEGORIES } from '../../../domain/products/categories';
import {
  convertToFormValues,
  createDuplicateValues,
  createFormValues,
  type ProductFormValues,
} from '../../../domain/products/productForm';
import { addImages } from '../../../domain/products/productImages';
import { PRODUCT_SCHEMA } from '../../../domain/products/productValidation';
import type {
  MediaKey,
  Product,
  ProductCategory,
} from '../../../domain/records';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useMediaHold } from '../../../hooks/useMediaHold';
import { useRecord } from '../../../hooks/useRecord';
import {
  createProduct,
  updateProduct,
} from '../../../services/products/saveProduct';
import { ImagesField } from './ImagesField';

type ProductFormParams = {
  /** The product to edit. Without it, the form creates one. */
  productId?: string;
  /** The product to duplicate. */
  sourceProductId?: string;
  category?: ProductCategory;
  /** Photos to add to the product. */
  imageKeys?: MediaKey[];
};

export function ProductFormScreen({
  route,
}: StaticScreenProps<ProductFormParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useAccountServices();
  const {
    productId,
    sourceProductId,
    category = PRODUCT_CATEGORIES[0],
    imageKeys = [],
  } = route.params;
  const storedProduct = useRecord('product', productId ?? sourceProductId);
  const [baseValues] = useState(() => {
    if (!storedProduct) {
      return createFormValues(category);
    }
    return productId
      ? convertToFormValues(storedProduct.data)
      : createDuplicateValues(storedProduct.data, t('products.copySuffix'));
  });
  const [initialValues] = useState({
    ...baseValues,
    images: addImages(baseValues.images, imageKeys),
  });
  useMediaHold(initialValues);

  if (storedProduct?.isReadOnly || (productId && !storedProduct)) {
    return (
      <MissingProductScreen reason={storedProduct ? 'readOnly' : 'deleted'} />
    );
  }

  function saveProduct(values: ProductFormValues): Promise<Product> {
    return productId
      ? updateProduct(services, productId, baseValues, values)
      : createProduct(services, values);
  }

  // Going back would show the original's page, which hides that a duplicate was made.
  function showGrid(): void {
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Products' }));
  }

  return (
    <FormScreen
      testID="product-form"
      title={t(
        productId ? 'products.form.editTitle' : 'products.form.newTitle',
      )}
      schema={PRODUCT_SCHEMA}
      initialValues={initialValues}
      onSave={saveProduct}
      onSaved={sourceProductId ? showGrid : undefined}
      successMessage={t('products.form.saved')}
    >
      <ImagesField />
      <ProductFields categories={PRODUCT_CATEGORIES} />
      <FormTextField
        name="notes"
        testID="product-notes"
        label={t('products.fields.notes')}
        multiline
      />
    </FormScreen>
  );
}
