import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing, type ColorName } from '../../theme/theme';
import { Text } from '../design-system';

interface PricedRowTextProps {
  title: string;
  caption: string;
  captionColor?: ColorName;
  amountText: string | null;
}

/** A row's title and amount, above a caption that has the full width. */
export function PricedRowText({
  title,
  caption,
  captionColor = 'textSecondary',
  amountText,
}: PricedRowTextProps): ReactElement {
  const { isNarrow } = useLayout();
  const amount = amountText && (
    <Text variant="bodyMedium" isNumeric>
      {amountText}
    </Text>
  );
  return (
    <View style={styles.fill}>
      <View style={styles.titleRow}>
        <Text numberOfLines={3} style={styles.fill}>
          {title}
        </Text>
        {!isNarrow && amount}
      </View>
      <Text variant="caption" color={captionColor}>
        {caption}
      </Text>
      {isNarrow && amount}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
});
