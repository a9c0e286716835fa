import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  FieldFrame,
  ListGroup,
  ListRow,
  OptionTile,
} from '../../../components/design-system';
import { MediaImage } from '../../../components/media/MediaImage';
import { TextureSheet } from '../../../components/products/texture/TextureSheet';
import { useProductPhotos } from '../../../components/products/useProductPhotos';
import { useTextureSizeText } from '../../../components/products/useTextureSizeText';
import { isCutoutCategory } from '../../../domain/products/categories';
import type { ProductFormValues } from '../../../domain/products/productForm';
import {
  addImages,
  findTilePhoto,
  MAX_IMAGE_COUNT,
  setCutout,
  setTile,
  type ProductImages,
} from '../../../domain/products/productImages';
import type { MediaKey, ProductCategory } from '../../../domain/records';
import { radii, sizes, spacing } from '../../../theme/theme';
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
  const { takePhoto, choosePhotos, isImporting } = useProductPhotos(
    remainingCount,
    keys => onChange(addImages(form.getState().values.images, keys)),
  );
  const isCutout = isCutoutCategory(category);
  const cutoutKey = isCutout ? cutout.textureKey ?? imageKeys[0] : null;
  const tilePhotoKey = findTilePhoto(images);

  return (
    <>
      <FieldFrame
        testID="product-images"
        label={t('products.images.label', {
          imageCount: imageKeys.length,
          maximum: MAX_IMAGE_COUNT,
        })}
      >
        <View style={styles.tiles}>
          {imageKeys.map((key, index) => (
            <OptionTile
              key={key}
              testID={`product-image-${index}`}
              label={
                index === 0
                  ? t('products.images.cover')
                  : t('products.images.numbered', { number: index + 1 })
              }
              caption={
                key === cutoutKey ? t('products.images.inDesigns') : undefined
              }
              onPress={() => setMenuKey(key)}
            >
              <MediaImage
                mediaKey={key}
                resizeMode={isCutout ? 'contain' : 'cover'}
                style={StyleSheet.absoluteFill}
              />
            </OptionTile>
          ))}
        </View>
        {remainingCount > 0 && (
          <ButtonRow>
            <Button
              testID="product-take-photo"
              variant="secondary"
              size="small"
              icon={Camera}
              label={t('products.images.camera')}
              isDisabled={isImporting}
              onPress={takePhoto}
            />
            <Button
              testID="product-choose-photos"
              variant="secondary"
              size="small"
              icon={ImagePlus}
              label={t('products.images.choose')}
              isLoading={isImporting}
              onPress={choosePhotos}
            />
          </ButtonRow>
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
  // The negative margin offsets each tile's selection ring.
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.xs,
  },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
  },
});
