// What a layer kind builds on. `renderScene` imports the kinds, so exporting it here would be a cycle.
export { drawScaledImage, getImageSize } from './drawing';
export {
  readImagePixels,
  renderOffscreen,
  resizeImage,
  type PixelBuffer,
} from './renderOffscreen';
export { getRuntimeEffect } from './shaderCache';
export type { LayerContext, PreparedLayer, Scene } from './types';
