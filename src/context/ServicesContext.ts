import { createContext, useContext } from 'react';

import type { PlatformServices } from '../platform/PlatformServices';
import type { AccountServices } from '../services/session/AccountServices';
import type {
  SessionManager,
  SessionState,
} from '../services/session/SessionManager';

interface Services {
  platform: PlatformServices;
  sessionManager: SessionManager;
  sessionState: SessionState;
  /** Outlives a sign-out, because a sheet of the closed account renders once more before it unmounts. */
  accountServices: AccountServices | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside ServicesProvider');
  }
  return services;
}
