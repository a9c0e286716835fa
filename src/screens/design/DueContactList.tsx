import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Section } from '../../components/design-system';
import { CustomerCard } from '../../components/customers/CustomerCard';
import type { DueContact } from '../../domain/customers/followUps';
import type { CalendarDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

export function DueContactList({
  contacts,
}: {
  contacts: readonly DueContact[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = contacts.length - visibleCount;
  const showMoreAction = {
    testID: 'due-contacts-more',
    label: t('design.moreContacts', { count: hiddenCount }),
    onPress: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };

  return (
    <Section
      title={t('design.followUp')}
      action={hiddenCount > 0 ? showMoreAction : undefined}
    >
      {contacts.slice(0, visibleCount).map(({ customer, followUp, date }) => (
        <CustomerCard
          key={customer.id}
          testID="due-contact"
          name={customer.data.name}
          caption={followUp.data.text}
          onPress={() =>
            navigation.navigate('CustomerDetail', { customerId: customer.id })
          }
        >
          <DueBadge date={date} />
        </CustomerCard>
      ))}
    </Section>
  );
}

function DueBadge({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  if (date < today) {
    return <Badge tone="danger" label={t('customers.followUps.overdue')} />;
  }
  return (
    <Badge
      tone={date === today ? 'accent' : 'neutral'}
      label={formatRelativeDate(date)}
    />
  );
}
