import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/design-system';
import { useProductPhotos } from '../../components/products/useProductPhotos';
import type { MediaKey } from '../../domain/records';

interface AddPhotoButtonsProps {
  limit: number;
  variant: 'secondary' | 'surface';
  onImport: (imageKeys: MediaKey[]) => void;
}

export function AddPhotoButtons({
  limit,
  variant,
  onImport,
}: AddPhotoButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { takePhoto, choosePhotos, isImporting } = useProductPhotos(
    limit,
    onImport,
  );
  return (
    <ButtonRow>
      <Button
        testID="product-take-photo"
        variant={variant}
        size="small"
        icon={Camera}
        label={t('products.images.camera')}
        isDisabled={isImporting}
        onPress={takePhoto}
      />
      <Button
        testID="product-choose-photos"
        variant={variant}
        size="small"
        icon={ImagePlus}
        label={t('products.images.choose')}
        isLoading={isImporting}
        onPress={choosePhotos}
      />
    </ButtonRow>
  );
}
