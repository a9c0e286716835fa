import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { createProductSnapshot } from '../../domain/layers';
import type { ProductCategory, ProductSnapshot } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { OptionTile } from '../design-system';
import { MediaImage } from '../media/MediaImage';

export interface ProductChoiceProps {
  categories: readonly ProductCategory[];
  selectedProductId?: string | null;
  onSelect: (snapshot: ProductSnapshot) => void;
}

export function ProductStrip({
  categories,
  selectedProductId,
  onSelect,
  testID,
}: ProductChoiceProps & { testID: string }): ReactElement {
  const { formatUnitPrice } = useFormat();
  const products = useRecords('product').filter(product =>
    categories.includes(product.data.category),
  );
  return (
    <ScrollView
      testID={testID}
      horizontal
      showsHorizontalScrollIndicator={false}
    >
      {products.map(({ id, data }) => (
        <OptionTile
          key={id}
          testID={`product-option-${id}`}
          label={data.name}
          caption={formatUnitPrice(data.price, data.unit)}
          isSelected={id === selectedProductId}
          onPress={() => onSelect(createProductSnapshot({ id, data }))}
        >
          <MediaImage
            mediaKey={data.imageKeys[0]}
            size="thumbnail"
            style={StyleSheet.absoluteFill}
          />
        </OptionTile>
      ))}
    </ScrollView>
  );
}
