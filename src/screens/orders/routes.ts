import { OrderScreen } from './OrderScreen';

export const orderRoutes = {
  Order: OrderScreen,
};
