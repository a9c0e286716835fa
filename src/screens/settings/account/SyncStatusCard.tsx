import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  Touchable,
} from '../../../components/design-system';
import { SyncBanner } from '../../../components/media/SyncBanner';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** The Settings tab's summary of sync. It opens Sync status. */
export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supersededCount } = useSyncStatus();
  const openSyncStatus = () => navigation.navigate('SyncStatus');
  return (
    <>
      <Touchable
        testID="sync-status-card"
        accessibilityHint={t('sync.screenTitle')}
        onPress={openSyncStatus}
      >
        <SyncBanner testID="sync-status-summary" />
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
