import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  ListGroup,
  ListRow,
  Text,
  Touchable,
} from '../../../components/design-system';
import { SyncBanner } from '../../../components/media/SyncBanner';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { sizes, spacing, tones } from '../../../theme/theme';

/** The Settings tab's summary of sync. It opens Sync status. */
export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supersededCount } = useSyncStatus();
  const { foreground } = tones[useSyncSummary().tone];
  const openSyncStatus = () => navigation.navigate('SyncStatus');
  return (
    <>
      <Touchable testID="sync-status-card" onPress={openSyncStatus}>
        <SyncBanner testID="sync-status-summary">
          <View style={styles.link}>
            <Text variant="captionMedium" color={foreground}>
              {t('sync.screenTitle')}
            </Text>
            <Icon
              icon={ChevronRight}
              color={foreground}
              size={sizes.iconSmall}
            />
          </View>
        </SyncBanner>
      </Touchable>
      {supersededCount > 0 && (
        <ListGroup>
          <ListRow
            testID="superseded-edits-notice"
            icon={History}
            title={t('sync.supersededNotice', { count: supersededCount })}
            onPress={openSyncStatus}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
});
