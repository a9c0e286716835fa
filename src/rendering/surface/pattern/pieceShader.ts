import { createPatternShader } from './patternShader';
import { PIECE_LAYOUTS } from './pieceLayouts';

/** Boards or tiles, each cut from a different part of the texture. */
export const PIECE_SHADER = createPatternShader(`${PIECE_LAYOUTS}
// Length and width, between the centres of the joints.
uniform float2 pieceSizeM;
uniform float isHerringbone;
uniform float rowShift;
// The range of brightness between pieces.
uniform float toneVariation;
// Set when the texture is a picture of one piece, whose motif must stay whole.
uniform float isTextureOnePiece;
uniform float groutWidthM;
uniform float4 groutColor;

// The shadow in the bevelled edges of two pieces that meet.
const float BEVEL_WIDTH_M = 0.003;
const float BEVEL_SHADOW = 0.6;

float getJointCoverage(float2 distancesM, float widthM, float2 pixelExtentM) {
  float endJoint = getLineCoverage(distancesM.x, widthM, pixelExtentM.x);
  float sideJoint = getLineCoverage(distancesM.y, widthM, pixelExtentM.y);
  return max(endJoint, sideJoint);
}

float3 samplePiece(Piece piece, Footprint pixel) {
  float3 random = getRandom(piece.id);
  float tone = 1 + toneVariation * (random.z - 0.5);
  bool isLengthVertical = hasVerticalGrain > 0;
  pixel.center = piece.positionM + random.xy * textureSizeM;
  if (isTextureOnePiece > 0) {
    isLengthVertical = textureSizeM.y >= textureSizeM.x;
    pixel.center = piece.positionM;
  }
  return tone * sampleTexture(transformFootprint(pixel, isLengthVertical ? SWAP_AXES : KEEP_AXES));
}

float3 getAlbedo(Footprint pixel) {
  Piece piece = findRowPiece(pixel.center, pieceSizeM, rowShift);
  if (isHerringbone > 0) {
    piece = findHerringbonePiece(pixel.center, pieceSizeM);
  }
  pixel = transformFootprint(pixel, piece.axes);
  float2 distancesM = getEdgeDistances(piece, pieceSizeM);
  float grout = getJointCoverage(distancesM, groutWidthM, getExtent(pixel));
  // Grout fills the bevel.
  float bevel = getJointCoverage(distancesM, max(BEVEL_WIDTH_M - groutWidthM, 0), getExtent(pixel));
  float3 face = samplePiece(piece, pixel) * (1 - BEVEL_SHADOW * bevel);
  return mix(face, decodeGamma(groutColor.rgb), grout);
}
`);
