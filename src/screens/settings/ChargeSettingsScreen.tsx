import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  Text,
  useDialog,
  useSaveFeedback,
} from '../../components/design-system';
import { FormSheet } from '../../components/forms';
import {
  CHARGE_SCHEMA,
  ChargeFields,
} from '../../components/orders/ChargeFields';
import { removeById, upsertById } from '../../domain/orders/orderEdits';
import type { Charge } from '../../domain/records';
import {
  createBlankCharge,
  MAX_SETTINGS_CHARGE_COUNT,
} from '../../domain/settings/charges';
import { joinTextParts } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useSettings } from '../../hooks/useSettings';
import { sizes } from '../../theme/theme';

export function ChargeSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { charges } = useSettings();
  const [editedCharge, setEditedCharge] = useState<Charge | null>(null);
  const addAction = {
    testID: 'charges-add',
    icon: Plus,
    label: t('orders.charge.add'),
    onPress: () => setEditedCharge(createBlankCharge()),
  };

  return (
    <Screen testID="charge-settings">
      <Header title={t('settings.label.charges')} onBack={navigation.goBack} />
      <ScreenScrollView maxWidth={sizes.formMaxWidth}>
        {charges.length === 0 ? (
          <EmptyState
            testID="charges-empty"
            icon={Scissors}
            title={t('settings.charges.emptyTitle')}
            message={t('settings.charges.emptyMessage')}
            actions={[addAction]}
          />
        ) : (
          <>
            <Text color="textSecondary">
              {t('settings.charges.explanation')}
            </Text>
            <ListGroup>
              {charges.map(charge => (
                <ListRow
                  key={charge.id}
                  testID="charge-row"
                  title={charge.name}
                  subtitle={joinTextParts([
                    t(`orders.charge.basis.${charge.basis}`),
                    t(`orders.charge.appliesTo.${charge.appliesTo}`),
                  ])}
                  value={formatMoney(charge.price)}
                  onPress={() => setEditedCharge(charge)}
                />
              ))}
            </ListGroup>
            {charges.length < MAX_SETTINGS_CHARGE_COUNT ? (
              <Button {...addAction} variant="secondary" />
            ) : (
              <Text color="textSecondary">
                {t('settings.charges.limit', {
                  maximum: MAX_SETTINGS_CHARGE_COUNT,
                })}
              </Text>
            )}
          </>
        )}
      </ScreenScrollView>
      <ChargeSheet
        charge={editedCharge}
        onClose={() => setEditedCharge(null)}
      />
    </Screen>
  );
}

function ChargeSheet({
  charge,
  onClose,
}: {
  charge: Charge | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { charges, currency } = useSettings();
  const { saveSettings } = useSaveSettings();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const storedCharge = charges.find(({ id }) => id === charge?.id);

  async function deleteCharge({ id, name }: Charge): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.charges.deleteTitle', { name }),
      message: t('settings.charges.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      await runSave(() => saveSettings({ charges: removeById(charges, id) }));
    }
  }

  return (
    <FormSheet
      testID="charge-sheet"
      isVisible={charge !== null}
      title={t(storedCharge ? 'orders.charge.edit' : 'orders.charge.add')}
      schema={CHARGE_SCHEMA}
      initialValues={charge ?? createBlankCharge()}
      onSave={values =>
        saveSettings({
          charges: upsertById(charges, { ...values, name: values.name.trim() }),
        })
      }
      onClose={onClose}
      secondaryAction={
        storedCharge && (
          <Button
            testID="charge-delete"
            variant="dangerPlain"
            size="small"
            label={t('common.delete')}
            onPress={() => deleteCharge(storedCharge)}
          />
        )
      }
    >
      <ChargeFields currency={currency} hasPresets={!storedCharge} />
    </FormSheet>
  );
}
