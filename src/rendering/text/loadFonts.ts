import {
  Skia,
  type SkParagraphBuilder,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import playfairDisplayMedium from '../../assets/fonts/PlayfairDisplay-Medium.ttf';
import type { PlatformServices } from '../../platform/PlatformServices';

const ASSET_BY_FONT = {
  regular: interRegular,
  medium: interMedium,
  semiBold: interSemiBold,
  title: playfairDisplayMedium,
};

export type FontName = keyof typeof ASSET_BY_FONT;

export interface Fonts {
  provider: SkTypefaceFontProvider;
  fallbackFamilies: string[];
  /** One builder per paragraph style. They are reused because the native builder has no `dispose`. */
  builders: Map<string, SkParagraphBuilder>;
}

type FontSources = Pick<PlatformServices, 'files' | 'fallbackFonts'>;

async function registerFonts({
  files,
  fallbackFonts,
}: FontSources): Promise<Fonts> {
  const bundledFonts = await Promise.all(
    Object.entries(ASSET_BY_FONT).map(async ([family, asset]) => ({
      family,
      bytes: await files.readAssetBytes(asset),
    })),
  );
  const fallbacks = await fallbackFonts.loadFonts();

  const provider = Skia.TypefaceFontProvider.Make();
  for (const { family, bytes } of [...bundledFonts, ...fallbacks]) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(bytes),
    );
    if (!typeface) {
      throw new Error(`Cannot decode the font of family "${family}"`);
    }
    provider.registerFont(typeface, family);
  }
  return {
    provider,
    fallbackFamilies: fallbacks.map(font => font.family),
    builders: new Map(),
  };
}

let fontsPromise: Promise<Fonts> | undefined;

/** Loads the fonts once per process. The next call retries a failed load. */
export function loadFonts(sources: FontSources): Promise<Fonts> {
  fontsPromise ??= registerFonts(sources).catch((error: unknown) => {
    fontsPromise = undefined;
    throw error;
  });
  return fontsPromise;
}
