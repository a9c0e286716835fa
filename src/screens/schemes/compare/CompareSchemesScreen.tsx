import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  Header,
  Screen,
  ScreenScrollView,
  Section,
} from '../../../components/design-system';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';
import { MissingSchemeScreen } from '../MissingSchemeScreen';
import { ComparisonCard } from './ComparisonCard';
import { calculateComparisonLayout, CARD_GAP } from './comparisonLayout';
import { DifferenceList } from './DifferenceList';
import { useComparisons } from './useComparisons';

type CompareParams = { schemeIds: string[]; arePricesHidden?: boolean };

export function CompareSchemesScreen({
  route,
}: StaticScreenProps<CompareParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windowLayout = useLayout();
  const { schemeIds, arePricesHidden = false } = route.params;
  const comparisons = useComparisons(schemeIds);

  if (comparisons.length === 0) {
    return <MissingSchemeScreen />;
  }
  const arePhotosPortrait = comparisons.every(
    ({ scheme: { data } }) => data.photoHeightPx > data.photoWidthPx,
  );
  const layout = calculateComparisonLayout(
    { cardCount: comparisons.length, arePhotosPortrait },
    windowLayout,
  );
  const hasDifferences = comparisons.some(
    ({ differingRows }) => differingRows.length > 0,
  );
  return (
    <Screen testID="compare-screen">
      <Header title={t('schemes.compare.action')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <View style={styles.cards}>
          {comparisons.map(comparison => (
            <ComparisonCard
              key={comparison.scheme.id}
              comparison={comparison}
              layout={layout}
              arePricesHidden={arePricesHidden}
            >
              {hasDifferences && layout.hasDifferencesInCards && (
                <>
                  <Divider />
                  <DifferenceList
                    title={t('schemes.compare.differences')}
                    comparison={comparison}
                    arePricesHidden={arePricesHidden}
                  />
                </>
              )}
            </ComparisonCard>
          ))}
        </View>
        {hasDifferences && !layout.hasDifferencesInCards && (
          <Section title={t('schemes.compare.differences')}>
            <Card style={styles.differences}>
              {comparisons.map(comparison => (
                <DifferenceList
                  key={comparison.scheme.id}
                  title={comparison.scheme.data.name}
                  comparison={comparison}
                  arePricesHidden={arePricesHidden}
                />
              ))}
            </Card>
          </Section>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  differences: { gap: spacing.md },
});
