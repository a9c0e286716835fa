import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductStrip } from '../../../../components/products/ProductStrip';
import {
  createFurnitureLayer,
  FURNITURE_CATEGORIES,
} from '../../../../domain/furniture/furnitureLayer';
import { useEditor } from '../../context/EditorContext';
import { ToolSheet } from '../../sheet';

export function NewFurnitureSheet(): ReactElement {
  const { t } = useTranslation();
  const { scheme, addLayer } = useEditor();
  return (
    <ToolSheet
      title={t('editor.tools.furniture')}
      subtitle={t('furniture.choose')}
    >
      <ProductStrip
        testID="furniture-products"
        categories={FURNITURE_CATEGORIES}
        onSelect={product => addLayer(createFurnitureLayer(product, scheme))}
      />
    </ToolSheet>
  );
}
