import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormSpy } from 'react-final-form';
import { SheetBody, SheetContainer } from '../design-system';
import type { SheetContainerProps } from '../design-system/SheetContainer';
import { RecordForm, type RecordFormProps } from './RecordForm';
import { SubmitButton } from './SubmitButton';
import { useConfirmDiscard } from './useConfirmDiscard';

interface FormSheetProps<Values>
  extends RecordFormProps<Values>,
    SheetContainerProps {
  submitLabel?: string;
  /** A button under the save button, such as "Delete". */
  secondaryAction?: ReactNode;
}

/** A sheet with a short form. It closes after a save, and asks before it discards changes. */
export function FormSheet<Values extends object>({
  schema,
  initialValues,
  onSave,
  successMessage,
  submitLabel,
  secondaryAction,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const isDirtyRef = useRef(false);
  const openCount = useOpenCount(sheetProps.isVisible);

  async function requestClose(): Promise<void> {
    if (!isDirtyRef.current || (await confirmDiscard())) {
      onClose();
    }
  }

  async function saveAndClose(values: Values): Promise<boolean> {
    const isSaved = (await onSave(values)) !== false;
    if (isSaved) {
      onClose();
    }
    return isSaved;
  }

  return (
    <SheetContainer {...sheetProps} onClose={requestClose}>
      <RecordForm
        key={openCount}
        schema={schema}
        initialValues={initialValues}
        onSave={saveAndClose}
        successMessage={successMessage}
      >
        <SheetBody
          footer={
            <>
              <SubmitButton
                testID={`${sheetProps.testID}-submit`}
                label={submitLabel}
              />
              {secondaryAction}
            </>
          }
        >
          {children}
        </SheetBody>
        <FormSpy
          subscription={{ dirty: true }}
          onChange={({ dirty }) => {
            isDirtyRef.current = Boolean(dirty);
          }}
        />
      </RecordForm>
    </SheetContainer>
  );
}

/** Keys the form, so that a sheet reopened during its closing animation starts with new values. */
function useOpenCount(isVisible: boolean): number {
  const [state, setState] = useState({ isVisible, openCount: 0 });
  if (state.isVisible !== isVisible) {
    setState({ isVisible, openCount: state.openCount + Number(isVisible) });
  }
  return state.openCount;
}
