import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createProductSnapshot } from '../../domain/layers';
import { isCutoutCategory } from '../../domain/products/categories';
import {
  createFormValues,
  type ProductFormValues,
} from '../../domain/products/productForm';
import { setTile } from '../../domain/products/productImages';
import { PRODUCT_SCHEMA } from '../../domain/products/productValidation';
import type { MediaKey } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import type { StoredTexture } from '../../services/products/productTextures';
import { createProduct } from '../../services/products/saveProduct';
import { ActionSheet } from '../design-system';
import { FormSheet } from '../forms';
import { ProductFields } from './ProductFields';
import { TextureSheet } from './texture/TextureSheet';
import type { ProductChoiceProps } from './useChooseEntry';
import { useNewProductActions } from './useNewProductActions';

type Step =
  | { name: 'closed' | 'source' }
  | { name: 'texture'; photoKey: MediaKey }
  | { name: 'details'; values: ProductFormValues };

interface QuickAdd {
  addProduct: () => void;
  isImporting: boolean;
  /** The caller renders these. */
  sheets: ReactElement;
}

/** Adds a product in sheets over the current screen: a photo, its texture, then the details. */
export function useQuickAdd({
  categories,
  onSelect,
}: ProductChoiceProps): QuickAdd {
  const { t } = useTranslation();
  const services = useAccountServices();
  const [step, setStep] = useState<Step>({ name: 'closed' });
  const [category] = categories;
  const { actions, isImporting } = useNewProductActions(1, imageKeys => {
    if (imageKeys.length === 0 || categories.some(isCutoutCategory)) {
      setStep({
        name: 'details',
        values: createFormValues(category, imageKeys),
      });
    } else {
      setStep({ name: 'texture', photoKey: imageKeys[0] });
    }
  });

  function closeSheets(): void {
    setStep({ name: 'closed' });
  }

  function openDetails(tile: StoredTexture, photoKey: MediaKey): void {
    const values = createFormValues(category, [photoKey]);
    const images = setTile(values.images, tile, photoKey);
    setStep({ name: 'details', values: { ...values, images } });
  }

  async function saveProduct(values: ProductFormValues): Promise<void> {
    onSelect(createProductSnapshot(await createProduct(services, values)));
  }

  const sheets = (
    <>
      <ActionSheet
        testID="add-product"
        title={t('products.add.title')}
        actions={actions}
        isVisible={step.name === 'source'}
        onClose={closeSheets}
      />
      <TextureSheet
        photoKey={step.name === 'texture' ? step.photoKey : null}
        category={category}
        onSave={openDetails}
        onClose={closeSheets}
      />
      <FormSheet
        testID="quick-product"
        title={t('products.form.newTitle')}
        submitLabel={t('products.form.saveAndUse')}
        isVisible={step.name === 'details'}
        schema={PRODUCT_SCHEMA}
        initialValues={
          step.name === 'details' ? step.values : createFormValues(category)
        }
        onSave={saveProduct}
        onClose={closeSheets}
      >
        <ProductFields categories={categories} />
      </FormSheet>
    </>
  );

  return { addProduct: () => setStep({ name: 'source' }), isImporting, sheets };
}
