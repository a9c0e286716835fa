import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/design-system';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import { useSchemeEstimate } from '../../../components/schemes/useSchemeEstimate';
import type { Scheme } from '../../../domain/records';
import { getOptionLabel } from '../../../domain/schemes/options';
import { joinTextParts } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii, spacing } from '../../../theme/theme';

const BAR_PADDING = spacing.sm;
/** A part of the fourth option shows that the bar scrolls. */
const MAX_VISIBLE_STACKED_COUNT = 3.3;

interface OptionBarProps {
  options: readonly Scheme[];
  selectedId: string;
  arePricesHidden: boolean;
  onSelect: (schemeId: string) => void;
}

export function OptionBar({
  options,
  selectedId,
  arePricesHidden,
  onSelect,
}: OptionBarProps): ReactElement {
  const { isTablet, isLandscape, contentWidth } = useLayout();
  const isStacked = !isTablet && !isLandscape && options.length > 1;
  const stackedWidth =
    (contentWidth - 2 * BAR_PADDING) /
    Math.min(options.length, MAX_VISIBLE_STACKED_COUNT);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => {
        const isSelected = option.id === selectedId;
        const label = options.length > 1 ? getOptionLabel(index) : undefined;
        return (
          <Touchable
            key={option.id}
            testID="presentation-option"
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.id)}
            style={[
              styles.option,
              isStacked ? { width: stackedWidth } : styles.inlineOption,
              isSelected && styles.selectedOption,
            ]}
          >
            <SchemePicture
              scheme={option}
              isBadgeHidden
              optionLabel={isStacked ? label : undefined}
              style={[styles.picture, !isStacked && styles.inlinePicture]}
            />
            <View style={isStacked ? styles.stackedText : styles.inlineText}>
              <Text
                variant={isStacked ? 'captionMedium' : 'label'}
                color={isSelected ? 'text' : 'editorText'}
                numberOfLines={isStacked ? 2 : 1}
              >
                {joinTextParts([
                  isStacked ? undefined : label,
                  option.data.name,
                ])}
              </Text>
              {!arePricesHidden && (
                <OptionPrice option={option} isSelected={isSelected} />
              )}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

function OptionPrice({
  option,
  isSelected,
}: {
  option: Scheme;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { totalText, unpricedCount } = useSchemeEstimate(option.data.layers);
  // A total that leaves out a product would mislead the client.
  const isComplete = totalText !== null && unpricedCount === 0;
  return (
    <Text
      testID="presentation-price"
      variant="caption"
      color={isSelected ? 'textSecondary' : 'editorTextSecondary'}
      isNumeric
      numberOfLines={1}
    >
      {isComplete ? totalText : t('schemes.presentation.toBePriced')}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.editorControl,
  },
  content: { flexGrow: 1, padding: BAR_PADDING },
  option: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card - 2,
  },
  inlineOption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
  },
  selectedOption: { backgroundColor: colors.surfaceMuted },
  picture: { aspectRatio: 1.5, borderRadius: radii.small },
  inlinePicture: { width: 84 },
  stackedText: { flexGrow: 1, justifyContent: 'space-between' },
  inlineText: { maxWidth: 200 },
});
