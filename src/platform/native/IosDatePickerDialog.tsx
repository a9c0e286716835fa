import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, View } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates';
import { colors, radii, spacing } from '../../theme/theme';
import type { DatePickerDialogProps } from '../PlatformServices';

export function IosDatePickerDialog({
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerDialogProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(() =>
    parseCalendarDate(value),
  );

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <DateTimePicker
            testID="date-picker"
            value={selectedDate}
            display="inline"
            accentColor={colors.accent}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button
              title={cancelLabel}
              color={colors.text}
              onPress={onCancel}
            />
            <Button
              title={confirmLabel}
              color={colors.accentText}
              onPress={() => onConfirm(toCalendarDate(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
