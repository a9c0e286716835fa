import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, formatFullDate, getToday } from '../domain/dates';
import { formatDecimal, formatMoney, formatPrice } from '../domain/money';
import type { CalendarDate, DecimalString, Unit } from '../domain/records';
import { usePlatform } from './usePlatform';
import { useSettings } from './useSettings';

export interface Formatter {
  locale: string;
  decimalSeparator: string;
  /** `currency` defaults to the account's. */
  formatMoney: (amount: DecimalString, currency?: string) => string;
  /** "$48 / m" */
  formatUnitPrice: (price: DecimalString, unit: Unit) => string;
  formatNumber: (
    value: DecimalString,
    minimumFractionDigits?: number,
  ) => string;
  /** "2.40 m" */
  formatMetres: (lengthM: DecimalString) => string;
  /** "Today", "7 Jan", or the full date in another year. */
  formatRelativeDate: (date: CalendarDate) => string;
}

const DAY_NAME_KEYS = new Map([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as [number, `common.${'yesterday' | 'today' | 'tomorrow'}`][]);

/** Formats values in the device's locale. */
export function useFormat(): Formatter {
  const { t } = useTranslation();
  const { languageTag: locale, decimalSeparator } = usePlatform().locale;
  const { currency: accountCurrency } = useSettings();

  return useMemo(
    (): Formatter => ({
      locale,
      decimalSeparator,
      formatMoney: (amount, currency = accountCurrency) =>
        formatMoney({ amount, currency, locale }),
      formatUnitPrice: (amount, unit) =>
        t(`common.unitPrice.${unit}`, {
          price: formatPrice({ amount, currency: accountCurrency, locale }),
        }),
      formatNumber: (value, minimumFractionDigits) =>
        formatDecimal({ value, locale, minimumFractionDigits }),
      formatMetres: value =>
        t('common.metres', {
          length: formatDecimal({ value, locale, minimumFractionDigits: 2 }),
        }),
      formatRelativeDate: date => {
        const today = getToday();
        const dayNameKey = DAY_NAME_KEYS.get(countDaysBetween(today, date));
        if (dayNameKey) {
          return t(dayNameKey);
        }
        return moment(date).isSame(today, 'year')
          ? moment(date).format('D MMM')
          : formatFullDate(date);
      },
    }),
    [accountCurrency, decimalSeparator, locale, t],
  );
}
