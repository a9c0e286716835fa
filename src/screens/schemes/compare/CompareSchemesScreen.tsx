import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  Screen,
  ScreenScrollView,
} from '../../../components/design-system';
import { useSchemeEstimator } from '../../../components/schemes/useSchemeEstimate';
import { selectDifferingRows } from '../../../domain/schemes/compare';
import { useLayout } from '../../../hooks/useLayout';
import { useRecords } from '../../../hooks/useRecords';
import { spacing } from '../../../theme/theme';
import { MissingSchemeScreen } from '../MissingSchemeScreen';
import { ComparisonCard } from './ComparisonCard';

const MIN_CARD_WIDTH_PT = 250;
const CARD_GAP = spacing.md;

type CompareParams = { schemeIds: string[]; arePricesHidden?: boolean };

/** All cards in one row where they fit, otherwise two columns or one. */
function countColumns(cardCount: number, contentWidth: number): number {
  const fittingCount = Math.max(
    1,
    Math.floor(contentWidth / MIN_CARD_WIDTH_PT),
  );
  return cardCount <= fittingCount ? cardCount : Math.min(2, fittingCount);
}

export function CompareSchemesScreen({
  route,
}: StaticScreenProps<CompareParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth } = useLayout();
  const estimateLayers = useSchemeEstimator();
  const storedSchemes = useRecords('scheme');
  const { schemeIds, arePricesHidden = false } = route.params;

  const comparisons = useMemo(() => {
    const schemes = schemeIds.flatMap(
      id =>
        storedSchemes.find(scheme => scheme.id === id && !scheme.isReadOnly) ??
        [],
    );
    const estimates = schemes.map(scheme => estimateLayers(scheme.data.layers));
    const differingRows = selectDifferingRows(
      estimates.map(({ rows }) => rows.filter(row => row.product)),
    );
    return schemes.map((scheme, index) => ({
      scheme,
      estimate: estimates[index],
      differingRows: differingRows[index],
    }));
  }, [estimateLayers, schemeIds, storedSchemes]);

  if (comparisons.length === 0) {
    return <MissingSchemeScreen />;
  }
  const columnCount = countColumns(comparisons.length, contentWidth);
  const cardWidth = Math.floor(
    (contentWidth - CARD_GAP * (columnCount - 1)) / columnCount,
  );
  return (
    <Screen testID="compare-screen">
      <Header title={t('schemes.compare.action')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <View style={styles.cards}>
          {comparisons.map(comparison => (
            <ComparisonCard
              key={comparison.scheme.id}
              {...comparison}
              arePricesHidden={arePricesHidden}
              width={cardWidth}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
