import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LibraryDownloader } from '../components/products/LibraryDownloader';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { DesignScreen } from '../screens/design/DesignScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import { SchemesScreen } from '../screens/schemes/SchemesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

export const HomeTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <LibraryDownloader>{children}</LibraryDownloader>,
  tabBar: props => <TabBar {...props} />,
  screens: {
    Design: DesignScreen,
    Products: ProductsScreen,
    Schemes: SchemesScreen,
    Customers: CustomersScreen,
    Settings: SettingsScreen,
  },
});
