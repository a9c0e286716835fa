import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { spacing } from '../../theme/theme';
import { Banner, ProgressBar } from '../design-system';

interface SyncBannerProps {
  children?: ReactNode;
  testID: string;
}

/** The sync state, what it means for the user's work, and the progress of image transfers. */
export function SyncBanner({
  children,
  testID,
}: SyncBannerProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon, title, message, progress } = useSyncSummary();
  return (
    <Banner
      testID={testID}
      tone={tone}
      icon={icon}
      title={title}
      message={message}
    >
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} label={t('sync.transferProgress')} />
        </View>
      )}
      {children}
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
