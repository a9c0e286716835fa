import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test, type Page } from '@playwright/test';
import { BUILD_DIRECTORY } from '../../dev/scripts/environment';

const CAPTURE_INTERVAL_MS = 250;
const MAX_CAPTURE_COUNT = 6;

/** Writes build/screenshots/<project>/<name>.png once two consecutive captures are equal. */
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
  const outputDirectory = join(
    BUILD_DIRECTORY,
    'screenshots',
    test.info().project.name,
  );
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, `${name}.png`), capture);
}
