import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ListRow, Text } from '../../../components/design-system';
import type {
  AcceptedRow,
  ImportPlan,
} from '../../../domain/products/priceList/ImportPlanner';
import { joinTextParts } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/theme';
import { RowSection } from './RowSection';

const OUTCOMES = ['create', 'update', 'keep', 'refused'] as const;

/** The number of rows with each outcome, and the products that the accepted rows give. */
export function ImportPreview({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatMetres, formatNumber, formatUnitPrice } = useFormat();

  function renderCount(outcome: (typeof OUTCOMES)[number]): ReactElement {
    const rows =
      outcome === 'refused'
        ? plan.refusedRows
        : plan.acceptedRows.filter(row => row.action === outcome);
    const color = outcome === 'refused' && rows.length > 0 ? 'danger' : 'text';
    return (
      <View key={outcome} accessible style={styles.count}>
        <Text testID={`import-count-${outcome}`} variant="title" color={color}>
          {formatNumber(String(rows.length))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`products.import.counts.${outcome}`)}
        </Text>
      </View>
    );
  }

  function renderRow({ action, data }: AcceptedRow): ReactElement {
    const identity = [t(`products.import.counts.${action}`), data.model];
    const material = [
      t(`common.category.${data.category}`),
      data.rollWidthM && formatMetres(data.rollWidthM),
    ];
    const lines = [joinTextParts(identity), joinTextParts(material)];
    return (
      <ListRow
        title={data.name}
        subtitle={lines.join('\n')}
        value={formatUnitPrice(data.price, data.unit)}
      />
    );
  }

  return (
    <>
      <Card style={styles.counts}>{OUTCOMES.map(renderCount)}</Card>
      <RowSection
        testID="import-preview"
        title={t('products.import.preview')}
        rows={plan.acceptedRows}
        renderRow={renderRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, alignItems: 'center' },
});
