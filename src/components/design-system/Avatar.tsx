import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'person' | 'business';
}

function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const outerInitials =
    initials.length > 2 ? [initials[0], initials.at(-1)] : initials;
  return outerInitials.join('').toUpperCase();
}

export function Avatar({
  name,
  size = 44,
  variant = 'person',
}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[variant], { width: size, height: size }]}
    >
      <Text
        variant="title"
        color={variant === 'person' ? 'text' : 'textInverse'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.52 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  person: { borderRadius: radii.pill, backgroundColor: colors.secondary },
  business: { borderRadius: radii.tile, backgroundColor: colors.primary },
});
