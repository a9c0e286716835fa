import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crop from 'lucide-react-native/icons/crop';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/design-system';
import {
  moveImage,
  removeImage,
  type ProductImages,
} from '../../../domain/products/productImages';
import type { MediaKey } from '../../../domain/records';

interface ImageMenuProps {
  images: ProductImages;
  /** Null closes the menu. */
  imageKey: MediaKey | null;
  onChange: (images: ProductImages) => void;
  onUseInDesigns: (imageKey: MediaKey) => void;
  onClose: () => void;
}

export function ImageMenu({
  images,
  imageKey,
  onChange,
  onUseInDesigns,
  onClose,
}: ImageMenuProps): ReactElement {
  const { t } = useTranslation();
  const index = images.imageKeys.indexOf(imageKey ?? '');

  function listActions(key: MediaKey): SheetAction[] {
    return [
      {
        testID: 'image-make-cover',
        icon: Star,
        label: t('products.images.makeCover'),
        isHidden: index === 0,
        onPress: () => onChange(moveImage(images, key, 0)),
      },
      {
        testID: 'image-move-earlier',
        icon: ArrowLeft,
        label: t('products.images.moveEarlier'),
        isHidden: index <= 1,
        onPress: () => onChange(moveImage(images, key, index - 1)),
      },
      {
        testID: 'image-move-later',
        icon: ArrowRight,
        label: t('products.images.moveLater'),
        isHidden: index === images.imageKeys.length - 1,
        onPress: () => onChange(moveImage(images, key, index + 1)),
      },
      {
        testID: 'image-use-in-designs',
        icon: Crop,
        label: t('products.images.useInDesigns'),
        onPress: () => onUseInDesigns(key),
      },
      {
        testID: 'image-remove',
        icon: Trash,
        label: t('common.remove'),
        isDestructive: true,
        onPress: () => onChange(removeImage(images, key)),
      },
    ];
  }

  return (
    <ActionSheet
      testID="image-menu"
      title={t('products.images.numbered', { number: index + 1 })}
      actions={imageKey === null ? [] : listActions(imageKey)}
      isVisible={imageKey !== null}
      onClose={onClose}
    />
  );
}
