import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Scheme } from '../../domain/records';
import { spacing } from '../../theme/theme';
import { Text, Touchable } from '../design-system';
import { SchemePicture } from './SchemePicture';
import { useSchemeCaption } from './useSchemeCaption';

interface SchemeTileProps {
  scheme: Scheme;
  /** Replaces the customer and date. */
  notice?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

export function SchemeTile({
  scheme,
  notice,
  onPress,
  style,
  testID,
}: SchemeTileProps): ReactElement {
  const caption = useSchemeCaption(scheme);
  return (
    <Touchable testID={testID} onPress={onPress} style={style}>
      <SchemePicture scheme={scheme} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {scheme.data.name}
      </Text>
      <Text
        variant="caption"
        color={notice ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
      >
        {notice ?? caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Yoga would subtract a vertical margin of the picture from its aspect-ratio size.
  name: { marginTop: spacing.sm },
});
