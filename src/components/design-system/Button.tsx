import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  testID: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  testID,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        variant === 'link' && styles.link,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant="bodyMedium"
        color={foreground}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={foreground} size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: sizes.buttonLarge,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
  },
  small: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    paddingHorizontal: spacing.lg - 2,
  },
  link: { paddingHorizontal: 0, minWidth: sizes.touchTarget },
  label: { flexShrink: 1 },
});
