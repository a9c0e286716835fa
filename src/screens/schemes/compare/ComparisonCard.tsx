import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Text,
  Touchable,
} from '../../../components/design-system';
import { useSchemeToOrder } from '../../../components/orders/useSchemeToOrder';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import type { SchemeEstimate } from '../../../components/schemes/useSchemeEstimate';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
import type { Scheme } from '../../../domain/records';
import { getOptionLabel } from '../../../domain/schemes/options';
import { useRoomOptions } from '../../../hooks/useRoomOptions';
import { radii, spacing } from '../../../theme/theme';
import { ProductRow } from '../ProductRow';

interface ComparisonCardProps {
  scheme: Scheme;
  estimate: SchemeEstimate;
  differingRows: readonly PricedRow[];
  arePricesHidden: boolean;
  width: number;
}

export function ComparisonCard({
  scheme,
  estimate,
  differingRows,
  arePricesHidden,
  width,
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
    <Card testID="comparison-card" style={[styles.card, { width }]}>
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
        />
      </Touchable>
      <View style={styles.content}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {scheme.data.name}
        </Text>
        {!arePricesHidden && (
          <View style={styles.estimate}>
            <Text variant="caption" color="textSecondary">
              {estimate.caption}
            </Text>
            <Text testID="comparison-estimate" variant="heading" isNumeric>
              {estimate.totalText ?? t('schemes.notPriced')}
            </Text>
          </View>
        )}
        <Divider />
        <View>
          <Text variant="captionMedium" color="textSecondary">
            {t(
              differingRows.length > 0
                ? 'schemes.compare.differences'
                : 'schemes.compare.noDifferences',
            )}
          </Text>
          {differingRows.map(row => (
            <ProductRow
              key={row.id}
              row={row}
              isApproximate={estimate.isApproximate}
              isPriceHidden={arePricesHidden}
            />
          ))}
        </View>
      </View>
      <Button
        testID="comparison-choose"
        variant="secondary"
        size="small"
        label={t('schemes.actions.choose')}
        isLoading={isOrdering}
        onPress={() => orderScheme(scheme)}
      />
      {sheets}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, borderRadius: radii.sheet },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  estimate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
