import { useMemo } from 'react';
import {
  selectDueContacts,
  type DueContact,
} from '../../domain/customers/followUps';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

export function useDueContacts(): DueContact[] {
  const customers = useRecords('customer');
  const followUps = useRecords('followUp');
  const today = useToday();
  return useMemo(
    () => selectDueContacts({ customers, followUps, today }),
    [customers, followUps, today],
  );
}
