import { useServices } from '../context/ServicesContext';
import type { AccountServices } from '../services/session/AccountServices';

export function useAccountServices(): AccountServices {
  const { accountServices } = useServices();
  if (!accountServices) {
    throw new Error('useAccountServices requires a signed-in account');
  }
  return accountServices;
}
