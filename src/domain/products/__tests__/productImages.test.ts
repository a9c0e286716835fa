import { buildProductData } from '../../../testing/factories/product';
import { convertToFormValues, createFormValues } from '../productForm';
import {
  addImages,
  findTilePhoto,
  moveImage,
  removeImage,
  setTile,
} from '../productImages';
import { NO_TEXTURE } from '../texture';

const TILE = {
  textureKey: 'tile',
  textureWidthM: '0.2',
  textureHeightM: '0.2',
};

function buildImages(imageKeys) {
  return createFormValues('curtainFabric', imageKeys).images;
}

function buildStoredImages(imageKeys) {
  return convertToFormValues(buildProductData({ ...TILE, imageKeys })).images;
}

it('holds at most nine distinct images', () => {
  expect(
    addImages(buildImages([...'abc']), [...'cdefghijk']).imageKeys,
  ).toEqual([...'abcdefghi']);
});

it('moves an image to a later index', () => {
  expect(moveImage(buildImages([...'abc']), 'a', 1).imageKeys).toEqual([
    ...'bac',
  ]);
});

it('lists a new tile instead of the previous one', () => {
  const images = setTile(buildImages(['photo']), TILE, 'photo');

  expect(
    setTile(images, { ...TILE, textureKey: 'newTile' }, 'photo').imageKeys,
  ).toEqual(['newTile', 'photo']);
});

it('removes the tile with the last image', () => {
  expect(removeImage(buildStoredImages(['photo']), 'photo').tile).toEqual(
    NO_TEXTURE,
  );
});

it('removes the tile when a new photo has replaced the stored one', () => {
  const images = addImages(buildStoredImages(['red']), ['blue']);

  expect(removeImage(images, 'red').tile).toEqual(NO_TEXTURE);
});

it('keeps the tile while one stored photo remains', () => {
  expect(removeImage(buildStoredImages([...'ab']), 'a').tile).toEqual(TILE);
});

it('finds the photo that the tile was made from', () => {
  expect(findTilePhoto(setTile(buildImages([...'ab']), TILE, 'b'))).toBe('b');
});
