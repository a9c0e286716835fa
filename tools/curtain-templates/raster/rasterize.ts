/** A supersampling triangle rasteriser with a depth buffer. */
import type { CurtainTemplate } from '../../../src/assets/curtain-templates/types';
import { CHANNEL_COUNT, CHANNELS, type LitMesh } from '../lighting/litMesh';
import type { Scene } from '../recipe';
import { createHeightToRow } from './templateGrid';
import type { Texels } from './texels';

/** Samples per texel along each axis. It is odd, so that one sample is at the texel's centre. */
const SAMPLES_PER_AXIS = 3;
const CENTER_SAMPLE = (SAMPLES_PER_AXIS - 1) / 2;
/** Slightly off 0.5, so that no sample lies exactly on an edge and is drawn by both triangles. */
const SAMPLE_OFFSET = { x: 0.50013, y: 0.50017 };
// Module-local copies: the inner loops would otherwise read each import through a getter.
const STRIDE = CHANNEL_COUNT;
const OPACITY = CHANNELS.opacity;

interface Target {
  texels: Texels;
  sampleColumnCount: number;
  sampleRowCount: number;
  sampleDepthM: Float32Array;
  /** Premultiplied by opacity. */
  sampleShading: Float32Array;
}

/** A lit mesh with the position of each vertex in samples. */
interface ProjectedMesh extends LitMesh {
  columns: Float64Array;
  rows: Float64Array;
}

/** A sample inside a triangle: three vertex indices and their barycentric weights. */
interface Fragment {
  column: number;
  row: number;
  first: number;
  second: number;
  third: number;
  firstWeight: number;
  secondWeight: number;
  thirdWeight: number;
}

function interpolateAttribute(
  values: Float64Array,
  fragment: Fragment,
): number {
  return (
    values[fragment.first] * fragment.firstWeight +
    values[fragment.second] * fragment.secondWeight +
    values[fragment.third] * fragment.thirdWeight
  );
}

function interpolateShading(
  shading: Float32Array,
  channel: number,
  fragment: Fragment,
): number {
  return (
    shading[fragment.first * STRIDE + channel] * fragment.firstWeight +
    shading[fragment.second * STRIDE + channel] * fragment.secondWeight +
    shading[fragment.third * STRIDE + channel] * fragment.thirdWeight
  );
}

/** Composites the fragment over the sample if it is nearer, and under the sample otherwise. */
function blendShading(
  target: Target,
  { mesh, shading }: LitMesh,
  fragment: Fragment,
): void {
  const { sampleDepthM, sampleShading } = target;
  const sampleIndex = fragment.row * target.sampleColumnCount + fragment.column;
  const start = sampleIndex * STRIDE;
  const z = interpolateAttribute(mesh.z, fragment);
  const opacity = interpolateShading(shading, OPACITY, fragment);
  const isNearest = z > sampleDepthM[sampleIndex];
  const sourceWeight = isNearest
    ? opacity
    : opacity * (1 - sampleShading[start + OPACITY]);
  const targetWeight = isNearest ? 1 - opacity : 1;
  if (isNearest) {
    sampleDepthM[sampleIndex] = z;
  }
  for (let channel = 0; channel < STRIDE; channel++) {
    const value =
      channel === OPACITY ? 1 : interpolateShading(shading, channel, fragment);
    sampleShading[start + channel] =
      sampleShading[start + channel] * targetWeight + value * sourceWeight;
  }
}

/** Cloth coordinates are not averaged: across a fold's edge, the mean is a hidden point. */
function writeClothCoordinates(
  { texels, sampleColumnCount }: Target,
  { mesh }: LitMesh,
  fragment: Fragment,
): void {
  const index =
    Math.floor(fragment.row / SAMPLES_PER_AXIS) *
      (sampleColumnCount / SAMPLES_PER_AXIS) +
    Math.floor(fragment.column / SAMPLES_PER_AXIS);
  const z = interpolateAttribute(mesh.z, fragment);
  if (z > texels.clothDepthM[index]) {
    texels.clothDepthM[index] = z;
    texels.acrossM[index] = interpolateAttribute(mesh.across, fragment);
    texels.downOffsetM[index] =
      interpolateAttribute(mesh.down, fragment) -
      interpolateAttribute(mesh.y, fragment);
  }
}

function drawFragment(
  target: Target,
  litMesh: LitMesh,
  fragment: Fragment,
): void {
  if (interpolateAttribute(litMesh.mesh.holeDistance, fragment) < 0) {
    return;
  }
  blendShading(target, litMesh, fragment);
  const isTexelCenter =
    fragment.column % SAMPLES_PER_AXIS === CENTER_SAMPLE &&
    fragment.row % SAMPLES_PER_AXIS === CENTER_SAMPLE;
  if (isTexelCenter && litMesh.material === 'cloth') {
    writeClothCoordinates(target, litMesh, fragment);
  }
}

function drawTriangle(
  target: Target,
  projected: ProjectedMesh,
  first: number,
  second: number,
  third: number,
): void {
  const { columns, rows } = projected;
  const originX = columns[first];
  const originY = rows[first];
  const secondX = columns[second] - originX;
  const secondY = rows[second] - originY;
  const thirdX = columns[third] - originX;
  const thirdY = rows[third] - originY;
  const determinant = secondX * thirdY - thirdX * secondY;
  if (determinant === 0) {
    return;
  }

  const left = Math.max(Math.ceil(originX + Math.min(0, secondX, thirdX)), 0);
  const top = Math.max(Math.ceil(originY + Math.min(0, secondY, thirdY)), 0);
  const right = Math.min(
    originX + Math.max(0, secondX, thirdX),
    target.sampleColumnCount - 1,
  );
  const bottom = Math.min(
    originY + Math.max(0, secondY, thirdY),
    target.sampleRowCount - 1,
  );
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const x = column - originX;
      const y = row - originY;
      const secondWeight = (x * thirdY - thirdX * y) / determinant;
      const thirdWeight = (secondX * y - x * secondY) / determinant;
      const firstWeight = 1 - secondWeight - thirdWeight;
      if (firstWeight >= 0 && secondWeight >= 0 && thirdWeight >= 0) {
        drawFragment(target, projected, {
          column,
          row,
          first,
          second,
          third,
          firstWeight,
          secondWeight,
          thirdWeight,
        });
      }
    }
  }
}

function drawMesh(target: Target, projected: ProjectedMesh): void {
  const { columnCount, rowCount } = projected.mesh;
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      const upper = row * columnCount + column;
      const lower = upper + columnCount;
      drawTriangle(target, projected, upper, upper + 1, lower);
      drawTriangle(target, projected, upper + 1, lower + 1, lower);
    }
  }
}

function projectMesh(
  litMesh: LitMesh,
  template: CurtainTemplate,
  shear: number,
): ProjectedMesh {
  const { mesh } = litMesh;
  const mapHeightToRow = createHeightToRow(template);
  const samplesPerMetre = template.columnsPerMetre * SAMPLES_PER_AXIS;
  return {
    ...litMesh,
    columns: mesh.x.map((x, index) => {
      const projectedXM = x + shear * mesh.z[index] - template.leftM;
      return projectedXM * samplesPerMetre - SAMPLE_OFFSET.x;
    }),
    rows: mesh.y.map(
      y => mapHeightToRow(y) * SAMPLES_PER_AXIS - SAMPLE_OFFSET.y,
    ),
  };
}

/** Averages the samples of each texel, and undoes their premultiplication. */
function resolveSamples(target: Target): void {
  const { sampleColumnCount, sampleRowCount, sampleShading } = target;
  const { shading } = target.texels;
  const widthPx = sampleColumnCount / SAMPLES_PER_AXIS;
  for (let row = 0; row < sampleRowCount; row++) {
    const rowStart = Math.floor(row / SAMPLES_PER_AXIS) * widthPx;
    for (let column = 0; column < sampleColumnCount; column++) {
      const texelIndex = rowStart + Math.floor(column / SAMPLES_PER_AXIS);
      const sampleIndex = row * sampleColumnCount + column;
      for (let channel = 0; channel < STRIDE; channel++) {
        shading[texelIndex * STRIDE + channel] +=
          sampleShading[sampleIndex * STRIDE + channel];
      }
    }
  }
  for (let start = 0; start < shading.length; start += STRIDE) {
    const opacitySum = shading[start + OPACITY];
    if (opacitySum > 0) {
      for (let channel = 0; channel < STRIDE; channel++) {
        shading[start + channel] /= opacitySum;
      }
      shading[start + OPACITY] = opacitySum / SAMPLES_PER_AXIS ** 2;
    }
  }
}

export function rasterizeScene(
  template: CurtainTemplate,
  { meshes, shear }: Pick<Scene, 'meshes' | 'shear'>,
): Texels {
  const texelCount = template.widthPx * template.heightPx;
  const sampleCount = texelCount * SAMPLES_PER_AXIS ** 2;
  const target: Target = {
    texels: {
      shading: new Float32Array(texelCount * STRIDE),
      clothDepthM: new Float32Array(texelCount).fill(-Infinity),
      acrossM: new Float32Array(texelCount),
      downOffsetM: new Float32Array(texelCount),
    },
    sampleColumnCount: template.widthPx * SAMPLES_PER_AXIS,
    sampleRowCount: template.heightPx * SAMPLES_PER_AXIS,
    sampleDepthM: new Float32Array(sampleCount).fill(-Infinity),
    sampleShading: new Float32Array(sampleCount * STRIDE),
  };
  for (const litMesh of meshes) {
    drawMesh(target, projectMesh(litMesh, template, shear));
  }
  resolveSamples(target);
  return target.texels;
}
