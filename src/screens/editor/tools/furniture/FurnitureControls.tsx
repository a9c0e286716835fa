import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, ListRow, Text } from '../../../../components/design-system';
import { ProductStrip } from '../../../../components/products/ProductStrip';
import {
  FURNITURE_CATEGORIES,
  getFurniturePictureKey,
  replaceFurnitureProduct,
} from '../../../../domain/furniture/furnitureLayer';
import type {
  FurnitureLayer,
  ProductSnapshot,
} from '../../../../domain/records';
import { useLayout } from '../../../../hooks/useLayout';
import { useEditor } from '../../context/EditorContext';
import { useLayerEditor } from '../../context/LayerEditorContext';
import {
  BrightnessSlider,
  EstimateRow,
  LayerOptions,
  ToolSheet,
} from '../../sheet';
import { ArrangeButtons } from './ArrangeButtons';
import { CutoutControls } from './CutoutControls';
import { FurnitureHandles } from './FurnitureHandles';

const TABS = ['arrange', 'swap', 'options'] as const;

export function FurnitureControls(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { photoSize } = useEditor();
  const { layer, updateLayer } = useLayerEditor<FurnitureLayer>();
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]>('arrange');
  const [isEditingCutout, setIsEditingCutout] = useState(false);
  const hasPicture = getFurniturePictureKey(layer) !== null;
  const hint = t(hasPicture ? 'furniture.gestureHint' : 'furniture.noPhoto');

  function swapProduct(product: ProductSnapshot): void {
    if (product.productId !== layer.params.productId) {
      updateLayer(current =>
        replaceFurnitureProduct(current, product, photoSize),
      );
    }
  }

  if (isEditingCutout) {
    return <CutoutControls onDone={() => setIsEditingCutout(false)} />;
  }
  const brightnessSlider = <BrightnessSlider testID="furniture-brightness" />;
  return (
    <>
      <FurnitureHandles />
      <ToolSheet
        title={layer.name}
        subtitle={hint}
        tabs={TABS.map(value => ({
          value,
          label: t(`furniture.tab.${value}`),
        }))}
        activeTab={activeTab}
        onTabChange={setActiveTab}
        aside={
          isTablet ? (
            <>
              {brightnessSlider}
              <Divider />
              <EstimateRow />
            </>
          ) : (
            activeTab === 'arrange' && brightnessSlider
          )
        }
      >
        {activeTab === 'arrange' && <ArrangeButtons />}
        {activeTab === 'arrange' && isTablet && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
        {activeTab === 'swap' && (
          <ProductStrip
            testID="furniture-products"
            categories={FURNITURE_CATEGORIES}
            selectedProductId={layer.params.productId}
            onSelect={swapProduct}
          />
        )}
        {activeTab === 'options' && (
          <View>
            {hasPicture && (
              <>
                <ListRow
                  testID="furniture-edit-cutout"
                  icon={Scissors}
                  title={t('furniture.editCutout')}
                  subtitle={t('furniture.editCutoutHint')}
                  onPress={() => setIsEditingCutout(true)}
                />
                <Divider />
              </>
            )}
            <LayerOptions />
          </View>
        )}
      </ToolSheet>
    </>
  );
}
