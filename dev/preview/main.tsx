import notoSansSc from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { createBrowserPlatformServices } from '../stand-ins/createBrowserPlatformServices';
import { applyFontScale } from './applyFontScale';
import {
  DEVICE_PROFILES,
  type DeviceName,
  type DeviceProfile,
} from './devices';
import { storeSession } from './storeSession';

const query = new URLSearchParams(location.search);

const CJK_UNICODE_RANGE = 'U+2E80-9FFF, U+FF00-FFEF';

function applyDeviceProfile(root: HTMLElement): void {
  const deviceName = query.get('device') ?? 'phone';
  const { insets, fontScale }: DeviceProfile =
    DEVICE_PROFILES[deviceName as DeviceName];
  const { top, bottom, side = 0 } = insets;
  document.body.style.setProperty('--inset-top', `${top}px`);
  document.body.style.setProperty('--inset-bottom', `${bottom}px`);
  document.body.style.setProperty('--inset-side', `${side}px`);
  if (fontScale) {
    applyFontScale(root, fontScale);
  }
}

/** Loads the app's fonts, and gives each the CJK fallback that a device takes from its system. */
async function loadFonts(): Promise<void> {
  const fonts = await Promise.all([...document.fonts].map(font => font.load()));
  for (const { family } of fonts) {
    document.fonts.add(
      new FontFace(family, `url(${notoSansSc})`, {
        unicodeRange: CJK_UNICODE_RANGE,
      }),
    );
  }
}

/** Lets a test start signed in. The credentials leave the address, so a reload keeps the app's own state. */
async function signInFromQuery(): Promise<void> {
  const { email, password, ...otherParameters } = Object.fromEntries(query);
  if (email) {
    await storeSession({ email, password });
    history.replaceState(null, '', `?${new URLSearchParams(otherParameters)}`);
  }
}

async function startPreview(): Promise<void> {
  const root = document.getElementById('root')!;
  applyDeviceProfile(root);
  const [platform] = await Promise.all([
    createBrowserPlatformServices(),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    loadFonts(),
    signInFromQuery(),
  ]);

  // Skia reads global.CanvasKit at import time, so App is imported after LoadSkiaWeb resolves.
  const { App } = await import('../../App');
  createRoot(root).render(
    <App platform={platform} config={{ apiUrl: `${location.origin}/api` }} />,
  );
}

startPreview();
