import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenScrollView } from '../design-system';

export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="recovery-screen">
      <ScreenScrollView>
        <EmptyState
          testID="recovery-message"
          icon={RotateCcw}
          title={t('recovery.title')}
          message={t('recovery.message')}
          actions={[
            {
              testID: 'recovery-restart',
              label: t('recovery.restart'),
              onPress: resetErrorBoundary,
            },
          ]}
        />
      </ScreenScrollView>
    </Screen>
  );
}
