import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  Screen,
  ScreenScrollView,
} from '../../components/design-system';
import { FirstDownloadBanner } from '../../components/media/FirstDownloadBanner';
import { SyncStatusBadge } from '../../components/media/SyncStatusBadge';
import { ConflictNotice } from '../../components/schemes/ConflictNotice';
import { SampleRoomRow } from '../../components/schemes/SampleRoomRow';
import { useRoomImport } from '../../components/schemes/useRoomImport';
import { useStartDesign } from '../../components/schemes/useStartDesign';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme/theme';
import { ContinueSection } from './ContinueSection';
import { DueContactList } from './DueContactList';
import { NewDesignCard } from './NewDesignCard';
import { SetupChecklist } from './SetupChecklist';
import { useDueContacts } from './useDueContacts';

export function DesignScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLandscape } = useLayout();
  const hasSidePane = isWide && isLandscape;
  const { startDesign } = useStartDesign();
  const roomImport = useRoomImport(room => startDesign({ room }));
  const contacts = useDueContacts();
  const hasContacts = contacts.length > 0;
  const isChecklistInSidePane = hasSidePane && !hasContacts;

  return (
    <Screen testID="design-screen">
      <Header title={t('design.title')} actions={<SyncStatusBadge />} />
      <ScreenScrollView hasTabBar gap={spacing.lg + spacing.xs}>
        <FirstDownloadBanner />
        <ConflictNotice />
        <View style={styles.row}>
          <NewDesignCard roomImport={roomImport} />
          {hasContacts && hasSidePane && (
            <View style={styles.sidePane}>
              <DueContactList contacts={contacts} />
            </View>
          )}
          {isChecklistInSidePane && <SetupChecklist style={styles.sidePane} />}
        </View>
        <ContinueSection />
        {hasContacts && !hasSidePane && <DueContactList contacts={contacts} />}
        <SampleRoomRow
          testID="sample-room"
          onSelect={roomImport.chooseSampleRoom}
        />
        {!isChecklistInSidePane && <SetupChecklist />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  sidePane: { width: sizes.listPaneWidth, maxWidth: '42%' },
});
