import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { sceneCounters } from './sceneCounters';

const effectsBySource = new Map<string, SkRuntimeEffect>();

/** Compiles SkSL once for the life of the app. Call it on the JS thread; a worklet may capture the result. */
export function getRuntimeEffect(source: string): SkRuntimeEffect {
  const cachedEffect = effectsBySource.get(source);
  if (cachedEffect) {
    return cachedEffect;
  }
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`source is not valid SkSL: ${source}`);
  }
  sceneCounters.compiledShaderCount++;
  effectsBySource.set(source, effect);
  return effect;
}
