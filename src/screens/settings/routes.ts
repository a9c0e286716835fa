import { BusinessSettingsScreen } from './BusinessSettingsScreen';
import { ChargeSettingsScreen } from './ChargeSettingsScreen';
import { CurrencySettingsScreen } from './CurrencySettingsScreen';
import { CurtainSettingsScreen } from './CurtainSettingsScreen';

export const settingsRoutes = {
  BusinessSettings: BusinessSettingsScreen,
  ChargeSettings: ChargeSettingsScreen,
  CurrencySettings: CurrencySettingsScreen,
  CurtainSettings: CurtainSettingsScreen,
};
