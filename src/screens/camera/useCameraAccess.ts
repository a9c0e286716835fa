import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import type { PermissionStatus } from '../../platform/PlatformServices';

interface CameraAccess {
  status: PermissionStatus | 'requesting';
  requestAccess: () => void;
  openSettings: () => void;
  reportFailure: (error: unknown) => void;
}

/** Requests the camera permission on mount, and again on return from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { crashReporter, permissions } = usePlatform();
  const [status, setStatus] = useState<CameraAccess['status']>('requesting');
  // Android's permission prompt also changes the app state, so a request on every change would loop.
  const isInSettingsRef = useRef(false);

  const reportFailure = useCallback(
    (error: unknown) => {
      crashReporter.reportError(error);
      setStatus('unavailable');
    },
    [crashReporter],
  );

  const requestAccess = useCallback(() => {
    permissions.requestPermission('camera').then(setStatus, reportFailure);
  }, [permissions, reportFailure]);

  useEffect(() => {
    requestAccess();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active' && isInSettingsRef.current) {
        isInSettingsRef.current = false;
        requestAccess();
      }
    });
    return () => subscription.remove();
  }, [requestAccess]);

  function openSettings(): void {
    isInSettingsRef.current = true;
    permissions.openSettings();
  }

  return { status, requestAccess, openSettings, reportFailure };
}
