import { buildProductData } from '../../../testing/factories/product';
import {
  changeCategory,
  convertToFormValues,
  convertToProductData,
  createDuplicateValues,
  createFormValues,
} from '../productForm';
import { PRODUCT_SCHEMA } from '../productValidation';

const TILE = {
  textureKey: 'tile',
  textureWidthM: '0.2',
  textureHeightM: '0.2',
};

function buildValues(overrides = {}) {
  return { ...convertToFormValues(buildProductData()), ...overrides };
}

describe('changeCategory', () => {
  it('replaces the defaults of the previous category', () => {
    const values = changeCategory(
      createFormValues('curtainFabric'),
      'wallpaper',
    );

    expect(values).toMatchObject({
      unit: 'roll',
      rollWidthM: '0.53',
      rollLengthM: '10',
    });
  });

  it('keeps a roll width that the user typed', () => {
    expect(
      changeCategory(buildValues({ rollWidthM: '1.37' }), 'sheer').rollWidthM,
    ).toBe('1.37');
  });

  it('keeps the tile through a change to furniture and back', () => {
    const values = convertToFormValues(buildProductData(TILE));

    const restoredValues = changeCategory(
      changeCategory(values, 'furniture'),
      'curtainFabric',
    );

    expect(convertToProductData(restoredValues)).toMatchObject(TILE);
  });
});

describe('convertToProductData', () => {
  it('clears the fields that the category does not have', () => {
    const data = convertToProductData(
      buildValues({ category: 'flooring', fixedHeight: true }),
    );

    expect(data).toMatchObject({ rollWidthM: null, fixedHeight: false });
  });

  it('scales the height of a cut-out with its width', () => {
    const sofa = buildProductData({
      category: 'furniture',
      textureKey: 'sofa',
      textureWidthM: '2',
      textureHeightM: '0.8',
    });

    const data = convertToProductData({
      ...convertToFormValues(sofa),
      cutoutWidthM: '2.5',
    });

    expect(data).toMatchObject({ textureWidthM: '2.5', textureHeightM: '1' });
  });
});

describe('PRODUCT_SCHEMA', () => {
  it('rejects a roll width typed in centimetres', () => {
    expect(PRODUCT_SCHEMA.isValidSync(buildValues({ rollWidthM: '140' }))).toBe(
      false,
    );
  });

  it('ignores an invalid field that the category hides', () => {
    expect(
      PRODUCT_SCHEMA.isValidSync(
        buildValues({ category: 'tile', rollWidthM: '140' }),
      ),
    ).toBe(true);
  });

  it('accepts the duplicate of a product with the longest name', () => {
    const values = createDuplicateValues(
      buildProductData({ name: 'x'.repeat(60) }),
      ' (copy)',
    );

    expect(PRODUCT_SCHEMA.isValidSync(values)).toBe(true);
  });
});
