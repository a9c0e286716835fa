import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  MenuButton,
  ReadOnlyBanner,
  Text,
  useDialog,
  useSaveFeedback,
  useToast,
} from '../../components/design-system';
import { MissingProductScreen } from '../../components/products/showroom/MissingProductScreen';
import { Showroom } from '../../components/products/showroom/Showroom';
import { MAX_IMAGE_COUNT } from '../../domain/products/productImages';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { spacing } from '../../theme/theme';
import { AddPhotoButtons } from './AddPhotoButtons';

export function ProductDetailScreen({
  route,
}: StaticScreenProps<{ productId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const { formatUnitPrice } = useFormat();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const runSave = useSaveFeedback();
  const { productId } = route.params;
  const product = useRecord('product', productId);
  // Keeps the page visible while it closes after the user's own deletion.
  const [isDeleting, setIsDeleting] = useState(false);

  if (!product || (product.deleted && !isDeleting)) {
    return <MissingProductScreen reason="deleted" />;
  }
  const { name, price, unit, notes } = product.data;

  async function deleteProduct(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('products.detail.deleteTitle', { name }),
      message: t('products.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    setIsDeleting(isConfirmed);
    if (
      isConfirmed &&
      (await runSave(() => recordStore.deleteRecord('product', productId)))
    ) {
      navigation.goBack();
      showToast({
        message: t('products.detail.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () =>
            runSave(() => recordStore.restoreRecord('product', productId)),
        },
      });
    }
  }

  const headerActions = !product.isReadOnly && (
    <>
      <IconButton
        testID="product-edit"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('ProductForm', { productId })}
      />
      <MenuButton
        testID="product-menu"
        title={name}
        actions={[
          {
            testID: 'product-duplicate',
            icon: Copy,
            label: t('common.duplicate'),
            onPress: () =>
              navigation.navigate('ProductForm', {
                sourceProductId: productId,
              }),
          },
          {
            testID: 'product-delete',
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: deleteProduct,
          },
        ]}
      />
    </>
  );

  return (
    <Showroom
      testID="product-detail"
      entry={product}
      headerActions={headerActions}
      emptyGalleryContent={
        !product.isReadOnly && <PhotoPrompt productId={productId} />
      }
    >
      <Text testID="product-detail-price" variant="heading">
        {formatUnitPrice(price, unit)}
      </Text>
      {notes ? <Text color="textSecondary">{notes}</Text> : null}
      {product.isReadOnly && <ReadOnlyBanner />}
    </Showroom>
  );
}

function PhotoPrompt({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.photoPrompt}>
      <Text color="textSecondary" align="center">
        {t('products.images.prompt')}
      </Text>
      <AddPhotoButtons
        variant="surface"
        limit={MAX_IMAGE_COUNT}
        onImport={imageKeys =>
          navigation.navigate('ProductForm', { productId, imageKeys })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photoPrompt: { width: '100%', maxWidth: 340, gap: spacing.md },
});
