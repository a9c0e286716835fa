import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ListGroup, ListRow, Section } from '../../components/design-system';
import { useRecords } from '../../hooks/useRecords';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useSettings } from '../../hooks/useSettings';

/** What a new account still lacks for its first quote. It waits for a device's first download. */
export function SetupChecklist({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canSaveSettings } = useSaveSettings();
  const { businessName } = useSettings();
  const products = useRecords('product');
  const customers = useRecords('customer');

  const steps = [
    {
      id: 'business',
      icon: Store,
      isDone: businessName !== '',
      onPress: () => navigation.navigate('BusinessSettings'),
    },
    {
      id: 'product',
      icon: SwatchBook,
      isDone: products.length > 0,
      onPress: () => navigation.navigate('Home', { screen: 'Products' }),
    },
    {
      id: 'customer',
      icon: UserPlus,
      isDone: customers.length > 0,
      onPress: () => navigation.navigate('CustomerForm', {}),
    },
  ] as const;
  const openSteps = steps.filter(step => !step.isDone);

  if (!canSaveSettings || openSteps.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      <Section title={t('design.setup.title')}>
        <ListGroup>
          {openSteps.map(({ id, icon, onPress }) => (
            <ListRow
              key={id}
              testID={`setup-${id}`}
              icon={icon}
              title={t(`design.setup.${id}`)}
              subtitle={t(`design.setup.${id}Hint`)}
              onPress={onPress}
            />
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}
