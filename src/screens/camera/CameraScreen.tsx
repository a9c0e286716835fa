import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Header,
  Screen,
  ScreenScrollView,
  ScreenStatusBar,
} from '../../components/design-system';
import { completeCameraRequest } from '../../components/photos/cameraRequest';
import { CameraCapture } from './CameraCapture';
import { useCameraAccess } from './useCameraAccess';

export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, requestAccess, openSettings, reportFailure } =
    useCameraAccess();

  useEffect(() => () => completeCameraRequest(null), []);

  function acceptPhoto(path: string): void {
    completeCameraRequest(path);
    navigation.goBack();
  }

  if (status === 'denied' || status === 'unavailable') {
    const action =
      status === 'denied'
        ? {
            testID: 'camera-open-settings',
            label: t('photos.openSettings'),
            onPress: openSettings,
          }
        : {
            testID: 'camera-retry',
            label: t('common.retry'),
            onPress: requestAccess,
          };
    return (
      <Screen testID="camera-screen">
        <Header onBack={navigation.goBack} />
        <ScreenScrollView>
          <EmptyState
            testID={`camera-${status}`}
            icon={CameraOff}
            title={t(`camera.${status}Title`)}
            message={t(`camera.${status}Message`)}
            actions={[action]}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen testID="camera-screen" background="editorBackground">
      <ScreenStatusBar appearance="light" />
      {status === 'granted' && (
        <CameraCapture
          onAccept={acceptPhoto}
          onClose={navigation.goBack}
          onError={reportFailure}
        />
      )}
    </Screen>
  );
}
