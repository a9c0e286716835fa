import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, sizes, type ColorName } from '../../theme/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
}
