import type { TFunction } from 'i18next';
import { object, string, type Schema } from 'yup';

// The limits of the server's sign-up model.
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// Catches typing mistakes only; the server decides which addresses are valid.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const RESET_CODE_PATTERN = /^\d{6}$/;

export type AccountFieldName = 'email' | 'password' | 'newPassword' | 'code';

/** NFKC converts the full-width characters that a Chinese or Japanese keyboard types. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

export function normalizeResetCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

export function createAccountSchema(
  t: TFunction,
  fieldNames: AccountFieldName[],
): Schema {
  return object({
    email: string().test(
      'email',
      ({ value }) =>
        t(
          value?.trim()
            ? 'auth.validation.emailInvalid'
            : 'auth.validation.emailRequired',
        ),
      (value = '') => EMAIL_PATTERN.test(normalizeEmail(value)),
    ),
    password: string().required(t('auth.validation.passwordRequired')),
    newPassword: string()
      .test(
        'minLength',
        t('auth.validation.passwordTooShort', { minimum: MIN_PASSWORD_LENGTH }),
        (value = '') => [...value].length >= MIN_PASSWORD_LENGTH,
      )
      .max(
        MAX_PASSWORD_LENGTH,
        t('common.validation.tooLong', { maximum: MAX_PASSWORD_LENGTH }),
      ),
    code: string().test(
      'code',
      t('auth.validation.codeInvalid'),
      (value = '') => RESET_CODE_PATTERN.test(normalizeResetCode(value)),
    ),
  }).pick(fieldNames);
}
