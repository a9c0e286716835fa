import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Text } from '../../../components/design-system';
import { spacing } from '../../../theme/theme';

/** The first rows of a typical price list. */
export function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  const rows = [
    t('products.import.example.header'),
    t('products.import.example.row'),
  ];
  return (
    <Card style={styles.table}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row}>
          {rowIndex > 0 && <Divider />}
          <View accessible style={styles.row}>
            {row.split(',').map(cell => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'captionMedium' : 'caption'}
                maxFontSizeMultiplier={1.3}
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  cell: { flex: 1 },
});
