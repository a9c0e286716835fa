import { ProductDetailScreen } from './ProductDetailScreen';
import { ProductFormScreen } from './ProductFormScreen';

export const productRoutes = {
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
};
