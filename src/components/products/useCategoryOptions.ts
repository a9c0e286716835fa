import { useTranslation } from 'react-i18next';
import { PRODUCT_CATEGORIES } from '../../domain/products/categories';
import type { ProductCategory } from '../../domain/records';
import type { ChoiceOption } from '../design-system';

export function useCategoryOptions(
  categories: readonly ProductCategory[] = PRODUCT_CATEGORIES,
): ChoiceOption<ProductCategory>[] {
  const { t } = useTranslation();
  return categories.map(value => ({
    value,
    label: t(`common.category.${value}`),
  }));
}
