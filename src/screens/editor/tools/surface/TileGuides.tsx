import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../../theme/theme';

interface TileGuidesProps {
  /** SVG path data, in a box of 100 by 100. */
  path: string;
  color: keyof typeof colors;
}

/** Lines over a `PatternTile` that explain its sample. */
export function TileGuides({ path, color }: TileGuidesProps): ReactElement {
  return (
    <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Path d={path} fill="none" stroke={colors[color]} strokeWidth={1.5} />
    </Svg>
  );
}
