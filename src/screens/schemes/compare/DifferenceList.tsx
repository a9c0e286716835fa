import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/design-system';
import { ProductRow } from '../ProductRow';
import type { Comparison } from './useComparisons';

interface DifferenceListProps {
  title: string;
  comparison: Comparison;
  arePricesHidden: boolean;
}

export function DifferenceList({
  title,
  comparison: { estimate, differingRows },
  arePricesHidden,
}: DifferenceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="comparison-differences">
      <Text variant="captionMedium" color="textSecondary">
        {title}
      </Text>
      {differingRows.length === 0 && (
        <Text>{t('schemes.compare.noDifferences')}</Text>
      )}
      {differingRows.map(row => (
        <ProductRow
          key={row.id}
          row={row}
          isApproximate={estimate.isApproximate}
          isPriceHidden={arePricesHidden}
        />
      ))}
    </View>
  );
}
