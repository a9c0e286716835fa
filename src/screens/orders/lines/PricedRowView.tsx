import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PricedRowText } from '../../../components/orders/PricedRowText';
import { useRowText } from '../../../components/orders/useRowText';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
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
  const { getRowTitle, describeRow } = useRowText();
  const { summary, formatAmount } = useOrderEditor();
  const isApproximate =
    isSizeEstimated && !row.isQuantityEdited && row.unit !== 'window';

  return (
    <EditTarget testID={testID} style={styles.row} onPress={onPress}>
      {leading}
      <PricedRowText
        title={getRowTitle(row)}
        caption={prompt ?? describeRow(row, summary.data.currency)}
        captionColor={row.blocker ? 'warning' : 'textSecondary'}
        amountText={formatAmount(row.amount, isApproximate)}
      />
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
});
