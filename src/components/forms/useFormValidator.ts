import { setIn, type ValidationErrors } from 'final-form';
import { useCallback } from 'react';
import { ValidationError as SchemaError, type Schema } from 'yup';
import type { ValidationError } from '../../domain/validation';
import { useValidationMessage } from '../../hooks/useValidationMessage';

/** Adapts a yup schema to react-final-form. A message is a `ValidationError` or translated text. */
export function useFormValidator(
  schema: Schema,
): (values: object) => ValidationErrors {
  const formatValidationError = useValidationMessage();
  return useCallback(
    values => {
      try {
        schema.validateSync(values, { abortEarly: false });
        return undefined;
      } catch (error) {
        if (!SchemaError.isError(error)) {
          throw error;
        }
        return error.inner.reduce((errors: object, fieldError) => {
          const message = fieldError.message as string | ValidationError;
          const text =
            typeof message === 'string'
              ? message
              : formatValidationError(message);
          return setIn(errors, fieldError.path ?? '', text) ?? errors;
        }, {});
      }
    },
    [formatValidationError, schema],
  );
}
