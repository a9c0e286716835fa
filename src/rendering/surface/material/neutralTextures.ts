import { Skia, type SkImage } from '@shopify/react-native-skia';
import { renderShaderPass } from '../../shaderPass';
import { RANDOM_FUNCTIONS } from '../randomFunctions';

export type NeutralTextureName = 'linen' | 'oak' | 'stone' | 'plaster';

/** Value noise: the cell counts across and down the tile, then the amplitude. */
type Octave = [number, number, number];

interface NeutralTexture {
  color: string;
  sizeM: number;
  octaves: [Octave, Octave, Octave];
}

/** What a surface shows until it has a product with a texture. */
export const NEUTRAL_TEXTURES: Record<NeutralTextureName, NeutralTexture> = {
  linen: {
    color: '#BDB29E',
    sizeM: 0.6,
    octaves: [
      [128, 12, 0.06],
      [12, 128, 0.06],
      [64, 64, 0.03],
    ],
  },
  oak: {
    color: '#B8966C',
    sizeM: 0.7,
    octaves: [
      [3, 110, 0.13],
      [2, 22, 0.12],
      [2, 5, 0.07],
    ],
  },
  stone: {
    color: '#D0CAC0',
    sizeM: 1,
    octaves: [
      [4, 5, 0.06],
      [14, 18, 0.04],
      [90, 90, 0.035],
    ],
  },
  plaster: {
    color: '#D8CBB8',
    sizeM: 2,
    octaves: [
      [6, 6, 0.03],
      [18, 18, 0.025],
      [80, 80, 0.02],
    ],
  },
};

const TILE_SIZE_PX = 256;

const NOISE_TEXTURE = `${RANDOM_FUNCTIONS}
uniform float4 color;
uniform float3 octaves[3];

float getLatticeValue(float2 cell, float2 cellCount) {
  return getRandom(floor(mod(cell + 0.5, cellCount))).x - 0.5;
}

float getSeamlessNoise(float2 tilePoint, float2 cellCount) {
  float2 cell = floor(tilePoint * cellCount);
  float2 weight = smoothstep(0, 1, fract(tilePoint * cellCount));
  float topLeft = getLatticeValue(cell, cellCount);
  float topRight = getLatticeValue(cell + float2(1, 0), cellCount);
  float bottomLeft = getLatticeValue(cell + float2(0, 1), cellCount);
  float bottomRight = getLatticeValue(cell + 1, cellCount);
  return mix(mix(topLeft, topRight, weight.x), mix(bottomLeft, bottomRight, weight.x), weight.y);
}

half4 main(float2 point) {
  float gain = 1;
  for (int index = 0; index < 3; index++) {
    gain += octaves[index].z * getSeamlessNoise(point / ${TILE_SIZE_PX}, octaves[index].xy);
  }
  return half4(color.rgb * gain, 1);
}
`;

/** The caller disposes the result. */
export function createNeutralTexture(name: NeutralTextureName): SkImage {
  const { color, octaves } = NEUTRAL_TEXTURES[name];
  return renderShaderPass({
    source: NOISE_TEXTURE,
    size: { width: TILE_SIZE_PX, height: TILE_SIZE_PX },
    uniforms: { color: Skia.Color(color), octaves },
  });
}
