import Crop from 'lucide-react-native/icons/crop';
import { useState, type ReactElement } from 'react';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  FieldFrame,
  ListGroup,
  ListRow,
} from '../../../components/design-system';
import { MediaImage } from '../../../components/media/MediaImage';
import { TextureSheet } from '../../../components/products/texture/TextureSheet';
import { useTextureSizeText } from '../../../components/products/useTextureSizeText';
import { isCutoutCategory } from '../../../domain/products/categories';
import type { ProductFormValues } from '../../../domain/products/productForm';
import {
  addImages,
  findTilePhoto,
  MAX_IMAGE_COUNT,
  moveImage,
  setCutout,
  setTile,
  type ProductImages,
} from '../../../domain/products/productImages';
import type { MediaKey, ProductCategory } from '../../../domain/records';
import { radii, sizes } from '../../../theme/theme';
import { AddPhotoButtons } from '../AddPhotoButtons';
import { ImageGrid } from './ImageGrid';
import { ImageMenu } from './ImageMenu';

/** The product's photos, and the tile or cut-out that designs take from one of them. */
export function ImagesField(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<ProductFormValues>();
  const { value: images, onChange } = useField<ProductImages>('images').input;
  const category = useField<ProductCategory>('category').input.value;
  const { imageKeys, tile, cutout } = images;
  const tileSize = useTextureSizeText(tile);
  const [menuKey, setMenuKey] = useState<MediaKey | null>(null);
  const [texturePhotoKey, setTexturePhotoKey] = useState<MediaKey | null>(null);
  const remainingCount = MAX_IMAGE_COUNT - imageKeys.length;
  const isCutout = isCutoutCategory(category);
  const cutoutKey = isCutout ? cutout.textureKey ?? imageKeys[0] : null;
  const tilePhotoKey = findTilePhoto(images);

  return (
    <>
      <FieldFrame
        testID="product-images"
        label={t(
          imageKeys.length > 1
            ? 'products.images.reorderLabel'
            : 'products.images.label',
          {
            imageCount: imageKeys.length,
            maximum: MAX_IMAGE_COUNT,
          },
        )}
      >
        {imageKeys.length > 0 && (
          <ImageGrid
            imageKeys={imageKeys}
            cutoutKey={cutoutKey}
            onPress={setMenuKey}
            onMove={(key, index) => onChange(moveImage(images, key, index))}
          />
        )}
        {remainingCount > 0 && (
          <AddPhotoButtons
            variant="secondary"
            limit={remainingCount}
            onImport={keys =>
              onChange(addImages(form.getState().values.images, keys))
            }
          />
        )}
      </FieldFrame>
      {!isCutout && tilePhotoKey !== undefined && (
        <ListGroup>
          <ListRow
            testID="product-texture"
            icon={tile.textureKey ? undefined : Crop}
            leading={
              tile.textureKey !== null && (
                <MediaImage
                  mediaKey={tile.textureKey}
                  isBadgeHidden
                  style={styles.swatch}
                />
              )
            }
            title={t('products.texture.rowTitle')}
            subtitle={
              tileSize
                ? t('products.texture.tileSize', { size: tileSize })
                : t('products.texture.automatic')
            }
            onPress={() => setTexturePhotoKey(tilePhotoKey)}
          />
        </ListGroup>
      )}
      <ImageMenu
        images={images}
        imageKey={menuKey}
        onChange={onChange}
        onUseInDesigns={key =>
          isCutout ? onChange(setCutout(images, key)) : setTexturePhotoKey(key)
        }
        onClose={() => setMenuKey(null)}
      />
      <TextureSheet
        photoKey={texturePhotoKey}
        category={category}
        onSave={(newTile, photoKey) => {
          onChange(setTile(images, newTile, photoKey));
          setTexturePhotoKey(null);
        }}
        onClose={() => setTexturePhotoKey(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
  },
});
