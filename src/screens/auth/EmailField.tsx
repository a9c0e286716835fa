import type { ReactElement, RefObject } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextFieldRef } from '../../components/design-system';
import { FormTextField } from '../../components/forms';

interface EmailFieldProps {
  /** The field that the return key moves to. Without it, the return key submits. */
  nextFieldRef?: RefObject<TextFieldRef | null>;
  testID: string;
}

export function EmailField({
  nextFieldRef,
  testID,
}: EmailFieldProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm();
  return (
    <FormTextField
      testID={testID}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      enterKeyHint={nextFieldRef ? 'next' : 'send'}
      submitBehavior="submit"
      onSubmitEditing={() =>
        nextFieldRef ? nextFieldRef.current?.focus() : form.submit()
      }
    />
  );
}
