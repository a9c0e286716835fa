import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button, useInvalidFields, useToast } from '../design-system';

interface SubmitButtonProps {
  label?: string;
  testID: string;
}

export function SubmitButton({
  label,
  testID,
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const invalidFields = useInvalidFields();
  const form = useForm();
  const { submitting } = useFormState({ subscription: { submitting: true } });

  function submitForm(): void {
    // A saved form stays on screen during its closing animation.
    if (form.getState().submitSucceeded) {
      return;
    }
    if (form.getState().hasValidationErrors) {
      showToast({ message: t('common.checkFields'), isError: true });
      invalidFields?.revealFirstField();
    }
    form.submit();
  }

  return (
    <Button
      testID={testID}
      label={label ?? t('common.save')}
      isLoading={submitting}
      onPress={submitForm}
    />
  );
}
