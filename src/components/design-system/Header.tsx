import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** With `onBack` the title is small and centred; without it, the title is a tab's large one. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const align = onBack ? 'center' : 'left';
  return (
    <View style={[styles.header, { paddingHorizontal: margin }]}>
      {onBack && (
        <IconButton
          testID="header-back"
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'display'}
            align={align}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            align={align}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
