import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii } from '../../theme/theme';

const SENSOR_ASPECT_RATIO = 4 / 3;

interface ViewfinderFrameProps {
  hasGrid: boolean;
  children: ReactNode;
}

/** The largest box with the sensor's aspect ratio, with a rule-of-thirds grid over its children. */
export function ViewfinderFrame({
  hasGrid,
  children,
}: ViewfinderFrameProps): ReactElement {
  const { isLandscape } = useLayout();
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
  const aspectRatio = isLandscape
    ? SENSOR_ASPECT_RATIO
    : 1 / SENSOR_ASPECT_RATIO;
  const width = Math.min(
    availableSize.width,
    availableSize.height * aspectRatio,
  );

  return (
    <View
      style={styles.container}
      onLayout={event => setAvailableSize(event.nativeEvent.layout)}
    >
      <View style={[styles.frame, { width, aspectRatio }]}>
        {children}
        {hasGrid && (
          <>
            <View style={[styles.gridLines, styles.middleColumn]} />
            <View style={[styles.gridLines, styles.middleRow]} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.editorControl,
  },
  gridLines: {
    ...StyleSheet.absoluteFill,
    borderColor: colors.overlayGlass,
    pointerEvents: 'none',
  },
  middleColumn: {
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  middleRow: {
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
