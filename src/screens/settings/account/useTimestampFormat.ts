import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/dates';
import { useFormat } from '../../../hooks/useFormat';

/** Returns a function that formats an ISO timestamp as "Today, 14:05". */
export function useTimestampFormat(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { formatRelativeDate, locale } = useFormat();
  return timestamp =>
    t('sync.dateAndTime', {
      date: formatRelativeDate(toCalendarDate(timestamp)),
      time: new Date(timestamp).toLocaleTimeString(locale, {
        hour: 'numeric',
        minute: '2-digit',
      }),
    });
}
