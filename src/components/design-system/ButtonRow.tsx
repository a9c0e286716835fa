import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';

/** Buttons with short labels share this width equally, and then the rest of the row. */
const SHARED_WIDTH_PT = 270;

/** Buttons side by side. One whose label does not fit moves to the next line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={styles.cell}>
          <View style={{ minWidth: SHARED_WIDTH_PT / buttons.length }}>
            {button}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
