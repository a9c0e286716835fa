import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListGroup,
  Section,
  Text,
} from '../../../components/design-system';
import { useRowText } from '../../../components/orders/useRowText';
import { useSchemeToOrder } from '../../../components/orders/useSchemeToOrder';
import { useSchemeEstimate } from '../../../components/schemes/useSchemeEstimate';
import type { Scheme } from '../../../domain/records';
import { joinTextParts } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/theme';
import { ProductRow } from '../ProductRow';

export function SchemeEstimateCard({
  scheme,
}: {
  scheme: Scheme;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatLineSize } = useRowText();
  const { orderScheme, isOrdering, sheets } = useSchemeToOrder();
  const { lines, tax, totalText, caption } = useSchemeEstimate(
    scheme.data.layers,
  );

  if (lines.length === 0) {
    return (
      <Section title={t('schemes.detail.products')}>
        <Text color="textSecondary">{t('schemes.detail.noProducts')}</Text>
      </Section>
    );
  }
  return (
    <Section title={t('schemes.detail.products')}>
      <ListGroup>
        {lines.map((pricedLine, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            <Text variant="captionMedium" color="textSecondary">
              {joinTextParts([
                pricedLine.line.name,
                formatLineSize(pricedLine),
              ])}
            </Text>
            {pricedLine.rows.map((row, rowIndex) => (
              <ProductRow
                key={rowIndex}
                row={row}
                isApproximate={pricedLine.line.isSizeEstimated}
              />
            ))}
          </View>
        ))}
        <View style={styles.total}>
          <View>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
            <Text testID="scheme-estimate" variant="heading" isNumeric>
              {totalText ?? t('schemes.notPriced')}
            </Text>
            {Number(tax) > 0 && (
              <Text variant="caption" color="textSecondary">
                {t('schemes.includesTax', { tax: formatMoney(tax) })}
              </Text>
            )}
          </View>
          <Button
            testID="scheme-to-order"
            variant="accent"
            size="small"
            trailingIcon={ArrowRight}
            label={t('schemes.actions.toOrder')}
            isLoading={isOrdering}
            onPress={() => orderScheme(scheme)}
          />
        </View>
      </ListGroup>
      {sheets}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
