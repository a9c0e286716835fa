import { useServices } from '../context/ServicesContext';
import type {
  SessionManager,
  SessionState,
} from '../services/session/SessionManager';

export function useSession(): SessionState {
  return useServices().sessionState;
}

export function useSessionManager(): SessionManager {
  return useServices().sessionManager;
}
