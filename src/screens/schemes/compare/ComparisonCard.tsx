import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Text,
  Touchable,
} from '../../../components/design-system';
import { useSchemeToOrder } from '../../../components/orders/useSchemeToOrder';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import { getOptionLabel } from '../../../domain/schemes/options';
import { useRoomOptions } from '../../../hooks/useRoomOptions';
import { radii, spacing } from '../../../theme/theme';
import { CARD_PADDING, type ComparisonLayout } from './comparisonLayout';
import type { Comparison } from './useComparisons';

interface ComparisonCardProps {
  comparison: Comparison;
  layout: ComparisonLayout;
  arePricesHidden: boolean;
  /** Shown under the estimate. */
  children: ReactNode;
}

export function ComparisonCard({
  comparison: { scheme, estimate },
  layout,
  arePricesHidden,
  children,
}: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderScheme, isOrdering, sheets } = useSchemeToOrder({
    isClientFacing: true,
  });
  const options = useRoomOptions(scheme.data);
  const optionLabel =
    options.length > 1 ? getOptionLabel(options.indexOf(scheme)) : undefined;

  return (
    <Card
      testID="comparison-card"
      style={[styles.card, { width: layout.cardWidth }]}
    >
      <Touchable
        testID="comparison-picture"
        aria-label={t('schemes.compare.enlarge', { name: scheme.data.name })}
        onPress={() =>
          navigation.dispatch(
            StackActions.push('Presentation', { schemeId: scheme.id }),
          )
        }
      >
        <SchemePicture
          scheme={scheme}
          size="full"
          optionLabel={optionLabel}
          isBadgeHidden
          style={{ aspectRatio: layout.pictureAspectRatio }}
        />
      </Touchable>
      <View style={[styles.body, layout.isButtonBesideName && styles.row]}>
        <View
          style={[styles.details, layout.isButtonBesideName && styles.fill]}
        >
          <View>
            <Text
              role="heading"
              variant={layout.hasDifferencesInCards ? 'title' : 'label'}
              numberOfLines={2}
            >
              {scheme.data.name}
            </Text>
            {!arePricesHidden && (
              <Text testID="comparison-estimate" variant="heading" isNumeric>
                {estimate.totalText ?? t('schemes.notPriced')}
              </Text>
            )}
            {!arePricesHidden && estimate.unpricedCount > 0 && (
              <Text variant="caption" color="textSecondary">
                {estimate.caption}
              </Text>
            )}
          </View>
          {children}
        </View>
        <Button
          testID="comparison-choose"
          variant="secondary"
          size="small"
          label={t('schemes.actions.choose')}
          isLoading={isOrdering}
          onPress={() => orderScheme(scheme)}
        />
      </View>
      {sheets}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: CARD_PADDING, borderRadius: radii.sheet },
  body: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  fill: { flex: 1 },
});
