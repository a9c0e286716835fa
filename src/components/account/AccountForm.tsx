import { FORM_ERROR } from 'final-form';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Form, useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { Banner, Button } from '../design-system';
import { useFormValidator } from '../forms';
import { getAccountErrorCode, type AccountErrorCode } from './accountErrors';
import { createAccountSchema, type AccountFieldName } from './accountFields';

interface AccountFormProps<FieldName extends AccountFieldName> {
  /** Its keys select the validation rules. */
  initialValues: Record<FieldName, string>;
  /** When it rejects, `AccountFormError` shows why and the form keeps its values. */
  onSubmit: (values: Record<FieldName, string>) => Promise<void>;
  children: ReactNode;
}

/** A form that sends credentials to the server. */
export function AccountForm<FieldName extends AccountFieldName>({
  initialValues,
  onSubmit,
  children,
}: AccountFormProps<FieldName>): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const [schema] = useState(() =>
    createAccountSchema(t, Object.keys(initialValues) as FieldName[]),
  );
  const validateValues = useFormValidator(schema);

  async function submitValues(
    values: Record<FieldName, string>,
  ): Promise<object | undefined> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
      return undefined;
    } catch (error) {
      const errorCode = getAccountErrorCode(error);
      if (errorCode === 'unexpected') {
        crashReporter.reportError(error);
      }
      return { [FORM_ERROR]: errorCode };
    }
  }

  return (
    <Form
      initialValues={initialValues}
      validate={validateValues}
      onSubmit={submitValues}
      subscription={{}}
    >
      {() => children}
    </Form>
  );
}

interface AccountFormErrorProps {
  invalidCredentialsMessage?: string;
  testID: string;
}

export function AccountFormError({
  invalidCredentialsMessage,
  testID,
}: AccountFormErrorProps): ReactElement | null {
  const { t } = useTranslation();
  const formState = useFormState({
    subscription: { submitError: true, dirtySinceLastSubmit: true },
  });
  const errorCode: AccountErrorCode | undefined = formState.submitError;
  if (!errorCode || formState.dirtySinceLastSubmit) {
    return null;
  }
  const customMessage =
    errorCode === 'invalidCredentials' ? invalidCredentialsMessage : undefined;
  return (
    <Banner
      testID={testID}
      tone="danger"
      icon={errorCode === 'unreachable' ? CloudOff : CircleAlert}
      message={customMessage ?? t(`auth.error.${errorCode}`)}
    />
  );
}

interface AccountSubmitButtonProps {
  label: string;
  variant?: 'primary' | 'danger';
  testID: string;
}

export function AccountSubmitButton(
  buttonProps: AccountSubmitButtonProps,
): ReactElement {
  const form = useForm();
  const { submitting } = useFormState({ subscription: { submitting: true } });
  return (
    <Button {...buttonProps} isLoading={submitting} onPress={form.submit} />
  );
}
