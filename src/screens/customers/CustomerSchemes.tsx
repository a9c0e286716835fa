import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '../../components/design-system';
import { RoomSourceSheet } from '../../components/schemes/RoomSourceSheet';
import { SchemeStrip } from '../../components/schemes/SchemeStrip';
import { useStartDesign } from '../../components/schemes/useStartDesign';
import { sortByLastEdit } from '../../domain/schemes/options';
import { useChildRecords } from '../../hooks/useChildRecords';

export function CustomerSchemes({
  customerId,
}: {
  customerId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startDesign } = useStartDesign();
  const schemes = useChildRecords('scheme', customerId);
  const [isChoosingRoom, setIsChoosingRoom] = useState(false);
  return (
    <Section
      title={t('customers.detail.schemes')}
      action={{
        testID: 'customer-add-scheme',
        label: t('schemes.add'),
        onPress: () => setIsChoosingRoom(true),
      }}
    >
      {schemes.length === 0 ? (
        <Text color="textSecondary">{t('customers.detail.noSchemes')}</Text>
      ) : (
        <SchemeStrip
          testID="customer-scheme"
          schemes={sortByLastEdit(schemes)}
          onOpen={schemeId => navigation.navigate('SchemeDetail', { schemeId })}
        />
      )}
      <RoomSourceSheet
        title={t('schemes.add')}
        isVisible={isChoosingRoom}
        onClose={() => setIsChoosingRoom(false)}
        onSelect={room => startDesign({ room, customerId })}
      />
    </Section>
  );
}
