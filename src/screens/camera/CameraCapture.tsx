import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  Text,
  useToast,
} from '../../components/design-system';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../hooks/usePlatform';
import type {
  FlashMode,
  ViewfinderHandle,
} from '../../platform/PlatformServices';
import { colors, sizes, spacing } from '../../theme/theme';
import { ShutterButton } from './ShutterButton';
import { ViewfinderFrame } from './ViewfinderFrame';

const NEXT_FLASH_MODE: Record<FlashMode, FlashMode> = {
  off: 'auto',
  auto: 'on',
  on: 'off',
};

interface CameraCaptureProps {
  onAccept: (path: string) => void;
  onClose: () => void;
  onError: (error: Error) => void;
}

export function CameraCapture({
  onAccept,
  onClose,
  onError,
}: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { camera, crashReporter, files } = usePlatform();
  const { showToast } = useToast();
  const { isLandscape, margin } = useLayout();
  const insets = useSafeAreaInsets();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasFlash: boolean }>();
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [isCapturing, setIsCapturing] = useState(false);
  const [photoPath, setPhotoPath] = useState<string>();

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    try {
      setPhotoPath(await viewfinderRef.current?.capturePhoto(flashMode));
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('camera.captureFailed'), isError: true });
    }
    setIsCapturing(false);
  }

  function discardPhoto(path: string): void {
    setPhotoPath(undefined);
    files.remove(path);
  }

  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <View style={[styles.topBar, { paddingHorizontal: margin }]}>
        <IconButton
          testID="camera-close"
          icon={X}
          label={t('camera.close')}
          variant="dark"
          onPress={onClose}
        />
        {capabilities?.hasFlash && !photoPath && (
          <Button
            testID="camera-flash"
            icon={flashMode === 'off' ? ZapOff : Zap}
            label={t(`camera.flash.${flashMode}`)}
            size="small"
            variant={flashMode === 'off' ? 'dark' : 'secondary'}
            onPress={() => setFlashMode(NEXT_FLASH_MODE[flashMode])}
          />
        )}
      </View>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          <View style={styles.fill}>
            <ViewfinderFrame hasGrid={!photoPath}>
              <camera.Viewfinder
                ref={viewfinderRef}
                onReady={setCapabilities}
                onError={onError}
              />
            </ViewfinderFrame>
            {photoPath && (
              <Image
                testID="camera-photo"
                aria-label={t('camera.capturedPhoto')}
                role="img"
                source={{ uri: files.getUri(photoPath) }}
                resizeMode="contain"
                style={styles.photo}
              />
            )}
          </View>
          <Text
            variant="caption"
            color="editorTextSecondary"
            align="center"
            style={styles.hint}
          >
            {photoPath ? t('camera.reviewHint') : t('camera.hint')}
          </Text>
        </View>
        <View
          style={[
            styles.controls,
            isLandscape ? styles.sideControls : styles.bottomControls,
          ]}
        >
          {photoPath ? (
            <>
              <Button
                testID="camera-retake"
                label={t('camera.retake')}
                variant="dark"
                style={!isLandscape && styles.fill}
                onPress={() => discardPhoto(photoPath)}
              />
              <Button
                testID="camera-use-photo"
                label={t('camera.usePhoto')}
                variant="surface"
                style={!isLandscape && styles.fill}
                onPress={() => onAccept(photoPath)}
              />
            </>
          ) : (
            <ShutterButton
              isDisabled={!capabilities || isCapturing}
              onPress={capturePhoto}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  photo: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.editorBackground,
  },
  hint: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  controls: {
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bottomControls: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    height: 108,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
  },
  sideControls: { width: 180 },
});
