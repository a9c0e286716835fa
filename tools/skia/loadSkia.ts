/**
 * Lets a Node script import `src/rendering`. Import this module before any rendering module, and
 * await `loadSkia()` before drawing.
 */
import Module from 'node:module';
import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

const ASSET_EXTENSIONS = ['.png', '.jpg', '.webp', '.ttf'];

// The package's main entry point imports React Native. Its headless entry point runs on CanvasKit.
const skiaPath = require.resolve('@shopify/react-native-skia');
const skiaModule = new Module(skiaPath);
skiaModule.exports = { ...headlessSkia };
skiaModule.loaded = true;
require.cache[skiaPath] = skiaModule;

for (const extension of ASSET_EXTENSIONS) {
  require.extensions[extension] = (assetModule, filename) => {
    assetModule.exports = { uri: filename };
  };
}

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb();
  Object.assign(skiaModule.exports, headlessSkia.getSkiaExports());
}
