import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

export { expect } from '@playwright/test';
export { captureScreenshot } from './captureScreenshot';
export { SMTP_PORT, SMTP_PORT_LOCK } from './environment';
export { expectAccessible } from './expectAccessible';
export { test } from './fixtures';

/** A rendered living room, 960 x 640. The camera stand-in captures the same image. */
export const ROOM_PHOTO_PATH = join(
  ROOT_DIRECTORY,
  'dev/stand-ins/camera-scene.jpg',
);
