import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test, type Page } from '@playwright/test';
import { BUILD_DIRECTORY } from '../../dev/scripts/environment';
import { expectAccessible } from './expectAccessible';

const CAPTURE_INTERVAL_MS = 250;
const MAX_CAPTURE_COUNT = 6;
// axe takes as long as a capture, so it checks one device.
const ACCESSIBILITY_PROJECT_NAME = 'phone';

/** Writes build/screenshots/<project>/<name>.png once two consecutive captures are equal, and checks accessibility. */
export async function captureScreenshot(
  page: Page,
  name: string,
): Promise<void> {
  let capture: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const previousCapture = capture;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    capture = await page.screenshot({ animations: 'disabled' });
    if (capture.equals(previousCapture)) {
      break;
    }
  }
  const projectName = test.info().project.name;
  const outputDirectory = join(BUILD_DIRECTORY, 'screenshots', projectName);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, `${name}.png`), capture);
  if (projectName === ACCESSIBILITY_PROJECT_NAME) {
    await test.step(name, () => expectAccessible(page));
  }
}
