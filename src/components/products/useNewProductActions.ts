import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import type { MediaKey } from '../../domain/records';
import type { SheetAction } from '../design-system';
import { useProductPhotos } from './useProductPhotos';

/** The menu actions that start a product from the camera, the photo library or no photo. */
export function useNewProductActions(
  photoLimit: number,
  onStart: (imageKeys: MediaKey[]) => void,
): { actions: SheetAction[]; isImporting: boolean } {
  const { t } = useTranslation();
  const { takePhoto, choosePhotos, isImporting } = useProductPhotos(
    photoLimit,
    onStart,
  );
  const actions = [
    {
      testID: 'add-product-take-photo',
      icon: Camera,
      label: t('products.add.takePhoto'),
      description: t('products.add.takePhotoHint'),
      onPress: takePhoto,
    },
    {
      testID: 'add-product-choose-photo',
      icon: ImageIcon,
      label: t('products.add.choosePhoto'),
      description: t('products.add.choosePhotoHint'),
      onPress: choosePhotos,
    },
    {
      testID: 'add-product-manual',
      icon: PencilLine,
      label: t('products.add.manual'),
      description: t('products.add.manualHint'),
      onPress: () => onStart([]),
    },
  ];
  return { actions, isImporting };
}
