import { PlatformError } from '../../src/platform/PlatformError';
import { hasCondition } from './deviceConditions';

export function assertDiskSpace(): void {
  if (hasCondition('diskFull')) {
    throw new PlatformError('diskFull', 'The simulated disk is full');
  }
}
