import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scheme } from '../../domain/records';
import { colors, radii, spacing } from '../../theme/theme';
import { Text } from '../design-system';
import { MediaImage } from '../media/MediaImage';
import { SchemeCanvas } from '../scene/SchemeCanvas';

interface SchemePictureProps
  extends Pick<
    ComponentProps<typeof MediaImage>,
    'size' | 'style' | 'isBadgeHidden' | 'testID'
  > {
  scheme: Scheme;
  /** "A", "B", … */
  optionLabel?: string;
  /** Draws the scheme at the layout's resolution over its stored thumbnail. */
  isRendered?: boolean;
}

/** A scheme's stored thumbnail. A scheme without one, such as an autosaved draft, is drawn. */
export function SchemePicture({
  scheme,
  optionLabel,
  isRendered = false,
  style,
  testID = 'scheme-thumbnail',
  ...imageProps
}: SchemePictureProps): ReactElement {
  const { data, isPending, isReadOnly } = scheme;
  return (
    <MediaImage
      {...imageProps}
      testID={testID}
      mediaKey={data.thumbKey ?? data.photoKey}
      isPending={isPending}
      style={[styles.picture, style]}
    >
      {(isRendered || !data.thumbKey) && !isReadOnly && (
        <SchemeCanvas
          key={scheme.id}
          testID={`${testID}-canvas`}
          scheme={data}
          style={StyleSheet.absoluteFill}
        />
      )}
      {optionLabel ? (
        <View style={styles.optionLabel}>
          <Text variant="badge" allowFontScaling={false}>
            {optionLabel}
          </Text>
        </View>
      ) : null}
    </MediaImage>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: radii.tile },
  optionLabel: {
    position: 'absolute',
    top: spacing.xs + 2,
    left: spacing.xs + 2,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlayLight,
  },
});
