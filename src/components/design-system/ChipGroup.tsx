import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choices';

interface ChipGroupProps<Value extends string> extends ChoiceProps<Value> {
  /** Wraps onto more lines instead of scrolling horizontally. */
  isWrapped?: boolean;
  /** The parent's horizontal padding, which a scrolling group extends under. */
  parentPadding?: number;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  testID,
  isWrapped = false,
  parentPadding = 0,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <View role="radiogroup" style={[styles.row, isWrapped && styles.wrapped]}>
      {options.map(option => (
        <Chip
          key={option.value}
          testID={`${testID}-${option.value}`}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (isWrapped) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={{ paddingHorizontal: parentPadding }}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
});
