import { createPatternShader } from './patternShader';

/** A texture repeated without joints: wallpaper, wall cloth or a continuous hard finish. */
export const SHEET_SHADER = createPatternShader(`
// How far every second column of the texture drops, as a share of its height.
uniform float columnDrop;

float3 getAlbedo(Footprint pixel) {
  float column = floor(pixel.center.x / textureSizeM.x);
  pixel.center.y -= mod(column, 2) * columnDrop * textureSizeM.y;
  return sampleTexture(pixel);
}
`);
