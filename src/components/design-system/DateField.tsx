import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatFullDate, getToday } from '../../domain/dates';
import type { CalendarDate } from '../../domain/records';
import { usePlatform } from '../../hooks/usePlatform';
import { sizes } from '../../theme/theme';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldFrameProps {
  /** "" when no date is set. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  isClearable?: boolean;
}

export function DateField({
  value,
  onChange,
  isClearable = false,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { datePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, error, testID } = frameProps;
  const text = value ? formatFullDate(value) : t('common.notSet');
  const hasClearButton = isClearable && value !== '';

  return (
    <FieldFrame {...frameProps}>
      <View style={styles.container}>
        <Touchable
          testID={testID}
          aria-label={`${label}, ${text}`}
          style={[
            inputBoxStyles.box,
            inputBoxStyles.row,
            Boolean(error) && inputBoxStyles.invalid,
            hasClearButton && styles.withClearButton,
          ]}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        >
          <Icon icon={Calendar} color="textSecondary" size={18} />
          <Text color={value ? 'text' : 'textSecondary'}>{text}</Text>
        </Touchable>
        {hasClearButton && (
          <IconButton
            testID={`${testID}-clear`}
            variant="plain"
            icon={X}
            label={t('common.clearDate')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )}
      </View>
      {isPickerOpen && (
        <datePicker.Dialog
          value={value || getToday()}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  withClearButton: { paddingRight: sizes.touchTarget },
  clearButton: { position: 'absolute', right: 2 },
});
