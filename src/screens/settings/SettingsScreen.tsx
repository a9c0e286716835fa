import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Card,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  Text,
} from '../../components/design-system';
import { convertToPercent } from '../../domain/decimal';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../hooks/usePlatform';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/theme';
import { AccountSection } from './account/AccountSection';
import { SyncStatusCard } from './account/SyncStatusCard';
import { BusinessLogo } from './BusinessLogo';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { appVersion } = usePlatform();
  const { businessName, logoKey } = useSettings();
  const { canSaveSettings } = useSaveSettings();

  return (
    <Screen testID="settings-screen">
      <Header title={t('common.tabs.Settings')} />
      <ScreenScrollView hasTabBar>
        {!canSaveSettings && (
          <Banner tone="neutral" message={t('settings.awaitingDownload')} />
        )}
        <View style={[styles.stack, isWide && styles.columns]}>
          <View style={isWide && styles.column}>
            <Card style={styles.businessCard}>
              <ListRow
                testID="settings-business"
                leading={<BusinessLogo name={businessName} logoKey={logoKey} />}
                title={businessName || t('settings.business.title')}
                subtitle={t('settings.business.summary')}
                isDisabled={!canSaveSettings}
                onPress={() => navigation.navigate('BusinessSettings')}
              />
            </Card>
          </View>
          <View style={isWide && styles.column}>
            <SyncStatusCard />
          </View>
        </View>
        <View style={[styles.stack, isWide && styles.columns]}>
          <View style={isWide && styles.column}>
            <QuotingSection isDisabled={!canSaveSettings} />
          </View>
          <View style={[styles.stack, isWide && styles.column]}>
            <AccountSection />
            <Text
              testID="settings-version"
              variant="caption"
              color="textSecondary"
              align="center"
            >
              {t('settings.version', { version: appVersion })}
            </Text>
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function QuotingSection({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatMetres } = useFormat();
  const { defaultFullness, allowances, charges, currency, taxRate } =
    useSettings();
  const rows = [
    {
      name: 'fullness',
      icon: Waves,
      route: 'CurtainSettings',
      value: t('settings.fullnessValue', {
        value: formatNumber(defaultFullness, 1),
      }),
    },
    {
      name: 'hems',
      icon: Ruler,
      route: 'CurtainSettings',
      value: formatMetres(allowances.sideHemM),
    },
    {
      name: 'allowance',
      icon: MoveVertical,
      route: 'CurtainSettings',
      value: formatMetres(allowances.topBottomAllowanceM),
    },
    {
      name: 'charges',
      icon: Scissors,
      route: 'ChargeSettings',
      value: charges.length > 0 ? String(charges.length) : t('settings.none'),
    },
    {
      name: 'currency',
      icon: Coins,
      route: 'CurrencySettings',
      value: currency,
    },
    {
      name: 'tax',
      icon: Percent,
      route: 'CurrencySettings',
      value: t('settings.percentValue', {
        value: formatNumber(convertToPercent(taxRate)),
      }),
    },
  ] as const;

  return (
    <ListGroup title={t('settings.quoting')}>
      {rows.map(({ name, icon, route, value }) => (
        <ListRow
          key={name}
          testID={`settings-${name}`}
          icon={icon}
          title={t(`settings.label.${name}`)}
          value={value}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  businessCard: { flexGrow: 1, justifyContent: 'center', paddingVertical: 0 },
});
