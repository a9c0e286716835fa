import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/design-system';
import { colors, radii, spacing } from '../../theme/theme';

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="camera-shutter"
      aria-label={t('camera.shutter')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.editorText,
  },
  disc: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.editorText,
  },
});
