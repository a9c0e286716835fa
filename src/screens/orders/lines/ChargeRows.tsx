import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Divider,
  Icon,
  Text,
  Touchable,
} from '../../../components/design-system';
import { updateLine } from '../../../domain/orders/orderEdits';
import { isChargeApplicable } from '../../../domain/pricing/chargeRows';
import { sumAmounts, type PricedRow } from '../../../domain/pricing/pricedRow';
import type { CurtainLine } from '../../../domain/records';
import { MAX_LINE_CHARGE_COUNT } from '../../../domain/settings/charges';
import { sizes, spacing } from '../../../theme/theme';
import { useOrderEditor } from '../OrderEditorContext';
import { useOrderPricing } from '../useOrderPricing';
import { PricedRowView } from './PricedRowView';

/** A curtain line's charges: one summary row that expands, or an invitation to add the first. */
export function ChargeRows({
  line,
  rows,
}: {
  line: CurtainLine;
  rows: PricedRow[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { defaultCharges } = useOrderPricing();
  const { summary, isReadOnly, formatAmount, applyEdit, openSheet } =
    useOrderEditor();
  const [isExpanded, setIsExpanded] = useState(false);
  const isEmpty = rows.length === 0;
  const canAddCharge =
    !isReadOnly && line.charges.length < MAX_LINE_CHARGE_COUNT;
  if (isEmpty && !canAddCharge) {
    return null;
  }

  /** A line made before the account had charges takes them all at once. */
  function addCharges(): void {
    setIsExpanded(true);
    if (
      line.charges.length === 0 &&
      defaultCharges.some(charge => isChargeApplicable(charge, line))
    ) {
      applyEdit(order =>
        updateLine(order, line, () => ({ charges: defaultCharges })),
      );
    } else {
      openSheet({ name: 'charge', line });
    }
  }

  const amount = rows.some(row => row.blocker)
    ? null
    : sumAmounts(rows, summary.data.currency);
  return (
    <>
      <Divider />
      {!isEmpty && (
        <Touchable
          testID="line-charges"
          aria-expanded={isExpanded}
          style={styles.summary}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text color="textSecondary" numberOfLines={1} style={styles.names}>
            {rows.map(row => row.name).join(', ')}
          </Text>
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="textSecondary"
            size={sizes.iconSmall}
          />
          <Text variant="bodyMedium" isNumeric style={styles.amount}>
            {formatAmount(amount, line.isSizeEstimated)}
          </Text>
        </Touchable>
      )}
      {isExpanded &&
        rows.map(row => (
          <PricedRowView
            key={row.id}
            testID="row-charge"
            row={row}
            isSizeEstimated={line.isSizeEstimated}
            onPress={() =>
              openSheet({
                name: 'charge',
                line,
                charge: line.charges.find(({ id }) => id === row.id),
              })
            }
          />
        ))}
      {canAddCharge && (isExpanded || isEmpty) && (
        <Button
          testID="line-add-charge"
          variant="link"
          size="small"
          icon={Plus}
          label={t(isEmpty ? 'orders.charge.invite' : 'orders.charge.add')}
          style={styles.addButton}
          onPress={addCharges}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  names: { flexShrink: 1 },
  amount: { marginLeft: 'auto', paddingLeft: spacing.sm },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.xs },
});
