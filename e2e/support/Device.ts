import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import type { DeviceName } from '../../dev/preview/devices';
import {
  formatConditionCookie,
  type DeviceCondition,
} from '../../dev/stand-ins/deviceConditions';
import type { SystemAction } from '../../dev/stand-ins/systemActions';
import { PREVIEW_URL } from './environment';

// Sharing first renders a full-size image, which is slow without a GPU.
const SYSTEM_ACTION_TIMEOUT_MS = 60_000;

/** One simulated device: a browser context with its own storage and conditions. */
export class Device {
  constructor(readonly page: Page, private readonly deviceName: DeviceName) {}

  get isTablet(): boolean {
    return this.deviceName.endsWith('tablet');
  }

  /** Starts or restarts the app. With `account`, the app starts signed in and pulls its records. */
  async launchApp(account?: AccountSeeder): Promise<void> {
    const query = new URLSearchParams({
      device: this.deviceName,
      ...account?.credentials,
    });
    await this.page.goto(`/app.html?${query}`);
    await this.page
      .locator('#root [data-testid]')
      .first()
      .waitFor({ state: 'attached' });
  }

  async setCondition(
    condition: DeviceCondition,
    isActive = true,
  ): Promise<void> {
    const [name, value] = formatConditionCookie(condition, isActive).split('=');
    await this.page.context().addCookies([{ name, value, url: PREVIEW_URL }]);
  }

  /** Presses `control` and answers the photo or document picker that it opens. */
  async pickFiles(
    control: Locator,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      control.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Answers the open date picker with a date in the form YYYY-MM-DD. */
  async pickDate(date: string): Promise<void> {
    await this.page.getByTestId('date-picker-input').fill(date);
    await this.page.getByTestId('date-picker-confirm').click();
  }

  /** Returns the oldest unread action that the app passed to the system, which must be of `kind`. */
  async waitForSystemAction(
    kind: SystemAction['kind'],
  ): Promise<{ title: string; files: { name: string; bytes: Buffer }[] }> {
    const actionHandle = await this.page.waitForFunction(
      () => window.systemActions?.shift(),
      undefined,
      { timeout: SYSTEM_ACTION_TIMEOUT_MS },
    );
    const action = (await actionHandle.jsonValue())!;
    expect(action.kind).toBe(kind);
    const files = await Promise.all(
      action.files.map(async ({ name, uri }) => ({
        name,
        bytes: await this.readUri(uri),
      })),
    );
    return { title: action.title, files };
  }

  /** Returns every file under the app's document directory. */
  async readDocumentFiles(): Promise<Buffer[]> {
    const uris = await this.page.evaluate(() => {
      const files = window.browserFileSystem;
      return files
        .listPaths(files.documentDirectory)
        .map(path => files.getUri(path));
    });
    return Promise.all(uris.map(uri => this.readUri(uri)));
  }

  private async readUri(uri: string): Promise<Buffer> {
    const dataUrl = await this.page.evaluate(async blobUri => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(blobUri)).blob());
      await new Promise(resolve => (reader.onload = resolve));
      return String(reader.result);
    }, uri);
    return Buffer.from(dataUrl.split(',')[1], 'base64');
  }
}
