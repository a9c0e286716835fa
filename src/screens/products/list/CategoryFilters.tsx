import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  Text,
  Touchable,
  type ChoiceOption,
} from '../../../components/design-system';
import { useCategoryOptions } from '../../../components/products/useCategoryOptions';
import { groupByKey } from '../../../domain/grouping';
import {
  getEntryData,
  type CatalogueEntry,
} from '../../../domain/products/catalogue';
import type { ProductCategory } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii, sizes, spacing } from '../../../theme/theme';

export const SIDEBAR_WIDTH_PT = 216;

export type CategoryFilter = ProductCategory | 'all';

interface CategoryFilterProps {
  value: CategoryFilter;
  onChange: (value: CategoryFilter) => void;
}

function useFilterOptions(): ChoiceOption<CategoryFilter>[] {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  return [{ value: 'all', label: t('common.all') }, ...categoryOptions];
}

export function CategoryChips(props: CategoryFilterProps): ReactElement {
  const { margin } = useLayout();
  const options = useFilterOptions();
  return (
    <ChipGroup
      {...props}
      testID="products-category"
      options={options}
      parentPadding={margin}
    />
  );
}

/** Every category with its number of `entries`, for a wide window. */
export function CategorySidebar({
  entries,
  value,
  onChange,
}: CategoryFilterProps & { entries: readonly CatalogueEntry[] }): ReactElement {
  const { margin, tabBarInset } = useLayout();
  const { formatNumber } = useFormat();
  const options = useFilterOptions();
  const entriesByCategory = useMemo(
    () => groupByKey(entries, entry => getEntryData(entry).category),
    [entries],
  );

  function renderOption(option: ChoiceOption<CategoryFilter>): ReactElement {
    const isSelected = option.value === value;
    const matches =
      option.value === 'all' ? entries : entriesByCategory.get(option.value);
    return (
      <Touchable
        key={option.value}
        testID={`products-category-${option.value}`}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <Text
          variant="label"
          color={isSelected ? 'textInverse' : 'text'}
          style={styles.label}
        >
          {option.label}
        </Text>
        {matches && (
          <Text
            variant="caption"
            color={isSelected ? 'textInverse' : 'textSecondary'}
            isNumeric
          >
            {formatNumber(String(matches.length))}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      style={styles.sidebar}
      contentContainerStyle={{
        paddingLeft: margin,
        paddingBottom: tabBarInset,
      }}
    >
      <View role="radiogroup">{options.map(renderOption)}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0, flexShrink: 0, width: SIDEBAR_WIDTH_PT },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  selectedRow: { backgroundColor: colors.primary },
  label: { flex: 1 },
});
