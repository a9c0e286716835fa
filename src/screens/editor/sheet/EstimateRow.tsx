import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/design-system';
import { useRowText } from '../../../components/orders/useRowText';
import { estimateLayer } from '../../../domain/pricing/estimate';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
import { joinTextParts } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useRecords';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/theme';
import { useLayerEditor } from '../context/LayerEditorContext';

interface EstimateRowProps {
  /** Shows only the rows of these roles, such as the curtain part being edited. */
  roles?: readonly PricedRow['role'][];
}

/** The quantity, working and amount of each product on the selected layer. */
export function EstimateRow({ roles }: EstimateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getRowTitle, describeRow } = useRowText();
  const { layer } = useLayerEditor();
  const settings = useSettings();
  const products = useRecords('product');
  const estimate = useMemo(
    () => estimateLayer({ layer, settings, products }),
    [layer, settings, products],
  );
  const rows = estimate.rows.filter(({ role }) =>
    roles ? roles.includes(role) : role !== 'charge',
  );

  function formatAmount(amount: string): string {
    if (layer.isExcludedFromQuote) {
      return t('editor.displayOnly');
    }
    const value = formatMoney(amount);
    return estimate.isApproximate ? t('pricing.approximate', { value }) : value;
  }

  return (
    <View testID="layer-estimate">
      {rows.map(row => (
        <View key={row.id} style={styles.row}>
          <View style={styles.description}>
            <Text variant="label" numberOfLines={1}>
              {rows.length === 1 && row.name
                ? joinTextParts([row.name, row.product?.model])
                : getRowTitle(row)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeRow(row)}
            </Text>
          </View>
          {row.amount && (
            <Text variant="label" isNumeric>
              {formatAmount(row.amount)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  description: { flex: 1 },
});
