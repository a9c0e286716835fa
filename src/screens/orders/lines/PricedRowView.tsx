import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/design-system';
import { useRowText } from '../../../components/orders/useRowText';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
import { useLayout } from '../../../hooks/useLayout';
import { sizes, spacing } from '../../../theme/theme';
import { useOrderEditor } from '../OrderEditorContext';
import { EditTarget } from './EditTarget';

interface PricedRowViewProps {
  row: PricedRow;
  isSizeEstimated: boolean;
  leading?: ReactNode;
  /** Replaces the row's working. */
  prompt?: string;
  onPress: () => void;
  testID: string;
}

/** A product or charge with its working and amount. */
export function PricedRowView({
  row,
  isSizeEstimated,
  leading,
  prompt,
  onPress,
  testID,
}: PricedRowViewProps): ReactElement {
  const { hasLargeText } = useLayout();
  const { getRowTitle, describeRow } = useRowText();
  const { summary, formatAmount } = useOrderEditor();
  const isApproximate =
    isSizeEstimated && !row.isQuantityEdited && row.unit !== 'window';
  const amount = (
    <Text variant="bodyMedium" isNumeric>
      {formatAmount(row.amount, isApproximate)}
    </Text>
  );

  return (
    <EditTarget testID={testID} style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.text}>
        <Text numberOfLines={3}>{getRowTitle(row)}</Text>
        <Text
          variant="caption"
          color={row.blocker ? 'warning' : 'textSecondary'}
        >
          {prompt ?? describeRow(row, summary.data.currency)}
        </Text>
        {hasLargeText && amount}
      </View>
      {!hasLargeText && amount}
    </EditTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
