import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Text } from '../../components/design-system';
import { MissingProductScreen } from '../../components/products/showroom/MissingProductScreen';
import { Showroom } from '../../components/products/showroom/Showroom';
import { findLibraryCopy } from '../../domain/products/catalogue';
import { useFormat } from '../../hooks/useFormat';
import { useLibraryItems } from '../../hooks/useLibraryItems';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/theme';
import { AddLibraryItemSheet } from './AddLibraryItemSheet';

export function LibraryItemScreen({
  route,
}: StaticScreenProps<{ itemId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatUnitPrice } = useFormat();
  const { itemId } = route.params;
  const item = useLibraryItems().find(({ id }) => id === itemId);
  const copy = findLibraryCopy(useRecords('product'), itemId);
  const [isAdding, setIsAdding] = useState(false);

  if (!item) {
    return <MissingProductScreen reason="deleted" />;
  }

  const footerAction = copy ? (
    <Button
      testID="library-item-open-copy"
      variant="secondary"
      label={t('library.openCopy')}
      onPress={() =>
        navigation.navigate('ProductDetail', { productId: copy.id })
      }
    />
  ) : (
    <Button
      testID="library-item-add"
      variant="secondary"
      label={t('library.add')}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <>
      <Showroom testID="library-item" entry={item} footerAction={footerAction}>
        <Text color="textSecondary">
          {copy
            ? t('library.copyPrice', {
                price: formatUnitPrice(copy.data.price, copy.data.unit),
              })
            : t('library.priceNote')}
        </Text>
        <View style={styles.tags}>
          {item.tags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      </Showroom>
      <AddLibraryItemSheet
        item={item}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
