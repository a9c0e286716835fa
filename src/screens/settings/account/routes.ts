import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

export const accountRoutes = {
  SyncStatus: SyncStatusScreen,
  DeleteAccount: DeleteAccountScreen,
};
