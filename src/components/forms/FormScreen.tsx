import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useFormState } from 'react-final-form';
import { sizes } from '../../theme/theme';
import {
  Header,
  Screen,
  ScreenFooter,
  ScreenScrollView,
} from '../design-system';
import { RecordForm, type RecordFormProps } from './RecordForm';
import { SubmitButton } from './SubmitButton';
import { useConfirmDiscard } from './useConfirmDiscard';

interface FormScreenProps<Values> extends RecordFormProps<Values> {
  title: string;
  submitLabel?: string;
  headerActions?: ReactNode;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: () => void;
  /** The save button's test id is `<testID>-submit`. */
  testID: string;
}

/** A screen that edits a record. Leaving it with unsaved changes asks first. */
export function FormScreen<Values extends object>({
  title,
  submitLabel,
  headerActions,
  onSaved,
  testID,
  children,
  ...formProps
}: FormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  return (
    <RecordForm {...formProps}>
      <Screen testID={testID}>
        <Header
          title={title}
          onBack={navigation.goBack}
          actions={headerActions}
        />
        <ScreenScrollView maxWidth={sizes.formMaxWidth}>
          {children}
        </ScreenScrollView>
        <ScreenFooter>
          <SubmitButton testID={`${testID}-submit`} label={submitLabel} />
        </ScreenFooter>
      </Screen>
      <NavigationGuard onSaved={onSaved ?? navigation.goBack} />
    </RecordForm>
  );
}

function NavigationGuard({ onSaved }: { onSaved: () => void }): null {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { dirty, submitSucceeded } = useFormState({
    subscription: { dirty: true, submitSucceeded: true },
  });
  const leaveScreen = useEffectEvent(onSaved);

  usePreventRemove(Boolean(dirty) && !submitSucceeded, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (submitSucceeded) {
      leaveScreen();
    }
  }, [submitSucceeded]);

  return null;
}
