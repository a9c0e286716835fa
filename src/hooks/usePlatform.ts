import { useServices } from '../context/ServicesContext';
import type { PlatformServices } from '../platform/PlatformServices';

export function usePlatform(): PlatformServices {
  return useServices().platform;
}
