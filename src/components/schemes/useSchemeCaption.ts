import { toCalendarDate } from '../../domain/dates';
import type { Scheme } from '../../domain/records';
import { joinTextParts } from '../../domain/text';
import { useCustomer } from '../../hooks/useCustomer';
import { useFormat } from '../../hooks/useFormat';

/** "Mara Ellis · Today" */
export function useSchemeCaption({ data, updatedAt }: Scheme): string {
  const { formatRelativeDate } = useFormat();
  const customer = useCustomer(data.customerId);
  return joinTextParts([
    customer?.data.name,
    formatRelativeDate(toCalendarDate(updatedAt)),
  ]);
}
