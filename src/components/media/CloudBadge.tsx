import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { Icon } from '../design-system';

const COMPACT_ICON_SIZE_PT = 12;

interface CloudBadgeProps {
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

export function CloudBadge({
  isCompact = false,
  style,
  testID,
}: CloudBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={t('media.waitingToSync')}
      style={[styles.badge, isCompact && styles.compact, style]}
    >
      <Icon
        icon={CloudUpload}
        size={isCompact ? COMPACT_ICON_SIZE_PT : sizes.iconSmall}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayLight,
  },
  compact: { paddingHorizontal: spacing.xs },
});
