import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup, Text } from '../../../components/design-system';
import { spacing } from '../../../theme/theme';

/** The first rows of a typical price list. */
export function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  const rows = [
    t('products.import.example.header'),
    t('products.import.example.row'),
  ];
  return (
    <ListGroup title={t('products.import.example.title')}>
      {rows.map((row, rowIndex) => (
        <View key={row} accessible style={styles.row}>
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
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  cell: { flex: 1 },
});
