import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';

export const customerRoutes = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
};
