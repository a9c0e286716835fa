import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { IconButton, type TextFieldRef } from '../design-system';
import { FormTextField } from '../forms';
import { MIN_PASSWORD_LENGTH } from './accountFields';

interface PasswordFieldProps {
  name: 'password' | 'newPassword';
  label: string;
  ref?: Ref<TextFieldRef>;
  testID: string;
}

/** The last field of an `AccountForm`: its return key submits. */
export function PasswordField({
  name,
  label,
  ref,
  testID,
}: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm();
  const [isRevealed, setIsRevealed] = useState(false);
  const isNew = name === 'newPassword';
  return (
    <FormTextField
      ref={ref}
      testID={testID}
      name={name}
      label={label}
      hint={
        isNew
          ? t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })
          : undefined
      }
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      onSubmitEditing={() => form.submit()}
      trailing={
        <IconButton
          testID={`${testID}-reveal`}
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
