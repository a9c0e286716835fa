import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<
  TextFieldProps,
  | 'label'
  | 'value'
  | 'onChangeText'
  | 'autoFocus'
  | 'maxLength'
  | 'style'
  | 'testID'
>;

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText, testID } = props;
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            testID={`${testID}-clear`}
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
