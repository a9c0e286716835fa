import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { sizes } from '../../theme/theme';
import { Badge, Touchable } from '../design-system';

/** The account's sync state in one word, for a header. It opens Sync status. */
export function SyncStatusBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, tone, icon } = useSyncSummary();
  const label = t(`sync.badge.${state}`);
  return (
    <Touchable
      testID="sync-status-badge"
      aria-label={t('sync.statusLabel', { state: label })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Badge label={label} tone={tone} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
