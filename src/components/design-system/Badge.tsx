import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  testID?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  testID,
}: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      testID={testID}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text
        variant="badge"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
