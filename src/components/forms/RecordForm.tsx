import { FORM_ERROR } from 'final-form';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Form } from 'react-final-form';
import type { Schema } from 'yup';
import { InvalidFieldsProvider, useSaveFeedback } from '../design-system';
import { useFormValidator } from './useFormValidator';

export interface RecordFormProps<Values> {
  schema: Schema;
  /** Read once, so that a synced change never replaces what the user is typing. */
  initialValues: Values;
  /**
   * Writes the values. The form stays open with them when it rejects, which shows a failed save,
   * or when it resolves `false` after showing its own refusal.
   */
  onSave: (values: Values) => Promise<unknown>;
  successMessage?: string;
  children: ReactNode;
}

/** The validation and saving that `FormScreen` and `FormSheet` share. */
export function RecordForm<Values extends object>({
  schema,
  initialValues,
  onSave,
  successMessage,
  children,
}: RecordFormProps<Values>): ReactElement {
  const [firstValues] = useState(initialValues);
  const validateValues = useFormValidator(schema);
  const runSave = useSaveFeedback();

  async function submitValues(values: Values): Promise<object | undefined> {
    const isSaved = await runSave(() => onSave(values), successMessage);
    return isSaved ? undefined : { [FORM_ERROR]: 'saveFailed' };
  }

  return (
    <Form<Values>
      initialValues={firstValues}
      validate={validateValues}
      onSubmit={submitValues}
      subscription={{}}
    >
      {() => <InvalidFieldsProvider>{children}</InvalidFieldsProvider>}
    </Form>
  );
}
