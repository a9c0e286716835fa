import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, Touchable } from '../../components/design-system';
import {
  NEXT_STATUSES,
  STATUS_SEQUENCE,
} from '../../domain/orders/orderStatus';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { useOrderEditor } from './OrderEditorContext';
import { useStatusMove } from './useStatusMove';

/** In a narrower window, equal steps would cut off their labels. */
const MIN_EQUAL_STEPS_WIDTH_PT = 375;
/** A move cannot be undone, so the second tap of a double tap must not make the next move. */
const STATUS_DEBOUNCE_MS = 700;

/** The order's progress. Pressing it opens the menu of status moves. */
export function StatusStepper(): ReactElement | null {
  const { t } = useTranslation();
  const isNarrow = useLayout().width < MIN_EQUAL_STEPS_WIDTH_PT;
  const { summary, openSheet } = useOrderEditor();
  if (summary.status === 'cancelled') {
    return null;
  }
  const currentIndex = STATUS_SEQUENCE.indexOf(summary.status);
  const labels = STATUS_SEQUENCE.map(status => t(`orders.status.${status}`));

  return (
    <Touchable
      testID="order-status"
      aria-label={t('orders.statusLabel', {
        status: labels[currentIndex],
        steps: labels.join(', '),
      })}
      style={styles.stepper}
      onPress={() => openSheet({ name: 'orderMenu' })}
    >
      {labels.map((label, index) => (
        <View key={label} style={[styles.step, !isNarrow && styles.equalStep]}>
          <View
            style={[styles.bar, index <= currentIndex && styles.reachedBar]}
          />
          <Text
            variant="badge"
            color={index === currentIndex ? 'text' : 'textSecondary'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {label}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

export function NextStatusButton(): ReactElement | null {
  const { t } = useTranslation();
  const moveStatus = useStatusMove();
  const { summary, isReadOnly } = useOrderEditor();
  const [debouncedStatus, setDebouncedStatus] = useState(summary.status);

  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedStatus(summary.status),
      STATUS_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [summary.status]);

  if (isReadOnly) {
    return null;
  }
  const [nextStatus] = NEXT_STATUSES[summary.status];
  return (
    <Button
      testID="order-next-status"
      variant="accent"
      trailingIcon={ArrowRight}
      label={t(`orders.move.${nextStatus}`)}
      isDisabled={debouncedStatus !== summary.status}
      onPress={() => moveStatus(nextStatus)}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the steps and overlaps the gap below them.
  stepper: {
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.lg,
  },
  step: { flexGrow: 1, gap: spacing.xs },
  equalStep: { flexBasis: 0 },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
});
