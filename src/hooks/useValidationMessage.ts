import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValidationError } from '../domain/validation';
import { useFormat } from './useFormat';

/** Returns a function that words a validation error for the user. */
export function useValidationMessage(): (error: ValidationError) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return useCallback(
    ({ code, minimum = '0', maximum = '0' }) =>
      t(`common.validation.${code}`, {
        minimum: formatNumber(minimum),
        maximum: formatNumber(maximum),
      }),
    [formatNumber, t],
  );
}
