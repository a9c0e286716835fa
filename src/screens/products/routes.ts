import { ProductFormScreen } from './form/ProductFormScreen';
import { ProductImagesScreen } from './images/ProductImagesScreen';
import { PriceListImportScreen } from './import/PriceListImportScreen';
import { ProductDetailScreen } from './ProductDetailScreen';

export const productRoutes = {
  PriceListImport: PriceListImportScreen,
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
  // The iOS swipe-back gesture would compete with panning a zoomed image.
  ProductImages: {
    screen: ProductImagesScreen,
    options: { gestureEnabled: false },
  },
};
