import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../theme/theme';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  actions?: readonly LabeledAction[];
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon,
  actions = [],
  children,
  style,
  testID,
}: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <View style={styles.content}>
        {title ? (
          <Text variant="bodyMedium" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.testID}
                {...action}
                size="small"
                variant={index === 0 ? 'surface' : 'plain'}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
