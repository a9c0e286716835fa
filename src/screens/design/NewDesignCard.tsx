import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import designRoom from '../../assets/images/design-room.jpg';
import { Button, Text } from '../../components/design-system';
import type { RoomImport } from '../../components/schemes/useRoomImport';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, spacing } from '../../theme/theme';

export function NewDesignCard({
  roomImport,
}: {
  roomImport: RoomImport;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape, margin } = useLayout();
  const { takePhoto, choosePhoto, isImporting } = roomImport;
  const buttonSize = isTablet ? 'large' : 'small';
  return (
    <View
      style={[
        styles.card,
        isLandscape && styles.shortCard,
        isTablet &&
          (isLandscape ? styles.tabletCard : styles.portraitTabletCard),
      ]}
    >
      <Image
        source={designRoom}
        style={[styles.background, isLandscape && styles.wideBackground]}
      />
      <View style={styles.scrim}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
                <Stop
                  offset="0"
                  stopColor={colors.editorBackground}
                  stopOpacity="0"
                />
                <Stop
                  offset="0.4"
                  stopColor={colors.editorBackground}
                  stopOpacity="0.6"
                />
                <Stop
                  offset="1"
                  stopColor={colors.editorBackground}
                  stopOpacity="0.85"
                />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#scrim)" />
          </Svg>
        </View>
        <View style={[styles.content, { padding: margin }]}>
          <Text variant={isTablet ? 'display' : 'title'} color="textInverse">
            {t('design.start')}
          </Text>
          <View style={styles.buttons}>
            <Button
              testID="design-take-photo"
              variant="surface"
              size={buttonSize}
              icon={Camera}
              label={t('design.takePhoto')}
              isDisabled={isImporting}
              onPress={takePhoto}
              style={styles.button}
            />
            <Button
              testID="design-choose-photo"
              variant="glass"
              size={buttonSize}
              icon={ImageIcon}
              label={t('design.choosePhoto')}
              isLoading={isImporting}
              onPress={choosePhoto}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    minHeight: 268,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.editorControl,
  },
  shortCard: { minHeight: 210 },
  tabletCard: { minHeight: 360 },
  portraitTabletCard: { minHeight: 460 },
  background: { position: 'absolute', width: '100%', height: '100%' },
  // A centred crop of a wide card would cut off the curtain's heading.
  wideBackground: { top: 0, height: '140%' },
  scrim: { paddingTop: 56 },
  content: { gap: spacing.md },
  buttons: {
    maxWidth: 420,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  button: { flexGrow: 1 },
});
