import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/design-system';
import { useSchemeEstimate } from '../../../components/schemes/useSchemeEstimate';
import { joinTextParts } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { useEditor } from '../context/EditorContext';

interface ToOrderButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

export function ToOrderButton({
  isLoading,
  onPress,
}: ToOrderButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { totalText, lines, unpricedCount } = useSchemeEstimate(
    useEditor().scheme.layers,
  );
  const priceText =
    totalText && unpricedCount > 0
      ? t('editor.partialTotal', { total: totalText })
      : totalText;
  return lines.length > 0 ? (
    <Button
      testID="editor-to-order"
      variant="accent"
      size="small"
      label={joinTextParts([priceText, t('editor.toOrder')])}
      trailingIcon={isLoading || isNarrow ? undefined : ArrowRight}
      isLoading={isLoading}
      onPress={onPress}
      style={styles.shrinking}
    />
  ) : null;
}

export function EstimateSummary(): ReactElement | null {
  const { totalText, caption } = useSchemeEstimate(useEditor().scheme.layers);
  return totalText ? (
    <View accessible style={styles.shrinking}>
      <Text
        variant="caption"
        color="editorTextSecondary"
        align="right"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </Text>
      <Text
        testID="editor-estimate"
        variant="heading"
        color="editorText"
        align="right"
        isNumeric
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {totalText}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
