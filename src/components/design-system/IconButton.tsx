import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, shadows, sizes } from '../../theme/theme';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  testID: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  testID,
  variant = 'surface',
  isDisabled = false,
  isLoading = false,
  style,
}: IconButtonProps): ReactElement {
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
        { backgroundColor: colors[background] },
        variant === 'surface' && styles.raised,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { boxShadow: shadows.control },
});
