import { ProductFormScreen } from './form/ProductFormScreen';
import { ProductImagesScreen } from './images/ProductImagesScreen';
import { PriceListImportScreen } from './import/PriceListImportScreen';
import { ProductDetailScreen } from './ProductDetailScreen';

export const productRoutes = {
  PriceListImport: PriceListImportScreen,
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
  ProductImages: ProductImagesScreen,
};
