import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow, Text } from '../../components/design-system';
import { getBalanceFigures } from '../../components/orders/balanceFigures';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import {
  colors,
  radii,
  shadows,
  spacing,
  type ColorName,
} from '../../theme/theme';
import { useOrderEditor } from './OrderEditorContext';
import { useOpenQuote } from './useOpenQuote';

/** The live totals and the main actions, fixed under the order. */
export function OrderFooter(): ReactElement {
  const { t } = useTranslation();
  const openQuote = useOpenQuote();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const { isWide, isLandscape, margin } = useLayout();
  const { summary, openSheet } = useOrderEditor();
  const { total, paid, outstanding } = getBalanceFigures(summary, t, format);

  const paymentButton = (
    <Button
      testID="order-add-payment"
      variant="secondary"
      size="small"
      label={t('orders.payment.add')}
      isDisabled={summary.balance.state !== 'due'}
      onPress={() => openSheet({ name: 'payment' })}
    />
  );
  const quoteButton = !isWide && (
    <Button
      testID="order-view-quote"
      size="small"
      label={t('orders.viewQuote')}
      onPress={openQuote}
    />
  );

  return (
    <View
      style={[
        styles.footer,
        isWide ? styles.flat : styles.raised,
        {
          paddingHorizontal: margin,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <View style={styles.figures}>
        <Figure testID="order-total" {...total} color="text" />
        <Figure testID="order-paid" {...paid} color="success" />
        <Figure
          testID="order-outstanding"
          {...outstanding}
          color={outstanding.isSettled ? 'text' : 'accentText'}
        />
        {isLandscape && (
          <View style={styles.inlineButtons}>
            {paymentButton}
            {quoteButton}
          </View>
        )}
      </View>
      {!isLandscape && (
        <ButtonRow>
          {paymentButton}
          {quoteButton}
        </ButtonRow>
      )}
    </View>
  );
}

interface FigureProps {
  label: string;
  value: string;
  color: ColorName;
  testID: string;
}

function Figure({ label, value, color, testID }: FigureProps): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text
        testID={testID}
        variant="heading"
        color={color}
        isNumeric
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  raised: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  flat: { borderTopWidth: 1, borderColor: colors.divider },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  inlineButtons: { flexDirection: 'row', gap: spacing.sm },
});
