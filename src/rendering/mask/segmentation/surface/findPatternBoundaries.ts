import { calculateBounds } from '../../../../domain/geometry';
import type { ChunkedTask } from '../../ChunkedTask';
import { measureContrast, subtractColors, type LogColor } from '../logColor';
import { sumBy } from '../statistics';
import { averageAlongBorders } from './borders';
import {
  indexRegions,
  measureThickness,
  type Boundary,
  type Region,
} from './regions';
import type { Superpixel } from './superpixels';

const GRID_SIZE = 5;
/** One boundary is sampled for each such length. */
const SAMPLE_SPACING_PX = 30;
/** A pattern crosses a cell with this many times the cell's width of similar boundaries. */
const MIN_LENGTH_PER_CELL_WIDTH = 1;
const MIN_PATTERN_AREA_SHARE = 0.4;

// Perspective and light let the repeats of a boundary differ this much.
const LOG_THICKNESS_TOLERANCE = 0.6;
const TINT_TOLERANCE = 0.1;
const STEP_TOLERANCE = 0.12;
const STEP_TOLERANCE_PER_CONTRAST = 0.3;

/** The features of a boundary that do not depend on the light. */
interface Signature {
  boundary: Boundary;
  /** From the darker side to the lighter one. */
  colorStep: LogColor;
  stepTolerance: number;
  meanTint: number;
  lighterLogThickness: number;
  darkerLogThickness: number;
}

interface Cell {
  sizePx: number;
  boundaryLengthPx: number;
  samples: Signature[];
}

async function listSignatures(
  task: ChunkedTask,
  regions: readonly Region[],
): Promise<Signature[]> {
  const regionsBySuperpixel = indexRegions(regions);
  const logThicknesses = new Map<Region, number>();
  const signatures: Signature[] = [];
  await task.forEachSlowItem(regions, region => {
    const logThickness = Math.log(measureThickness(region));
    logThicknesses.set(region, logThickness);
    region.boundaries.forEach((boundary, neighbor) => {
      // The later of its two regions lists a boundary.
      const neighborLogThickness = logThicknesses.get(neighbor);
      if (neighborLogThickness === undefined) {
        return;
      }
      const averageStep = (axis: keyof LogColor): number =>
        averageAlongBorders(boundary.borders, ({ first, colorStep }) =>
          regionsBySuperpixel.get(first) === region
            ? colorStep[axis]
            : -colorStep[axis],
        );
      const lumaStep = averageStep('luma');
      const sign = lumaStep < 0 ? -1 : 1;
      const colorStep = {
        luma: sign * lumaStep,
        warmth: sign * averageStep('warmth'),
        tint: sign * averageStep('tint'),
      };
      signatures.push({
        boundary,
        colorStep,
        stepTolerance:
          STEP_TOLERANCE +
          STEP_TOLERANCE_PER_CONTRAST * measureContrast(colorStep),
        meanTint: averageAlongBorders(
          boundary.borders,
          ({ first, second }) => (first.color.tint + second.color.tint) / 2,
        ),
        lighterLogThickness: sign > 0 ? logThickness : neighborLogThickness,
        darkerLogThickness: sign > 0 ? neighborLogThickness : logThickness,
      });
    });
  });
  return signatures;
}

/** Returns the cells of a grid over `regions`, each with evenly spaced samples of its boundaries. */
function sampleGrid(
  regions: readonly Region[],
  signatures: readonly Signature[],
): Cell[] {
  const superpixels = regions.flatMap(region => region.superpixels);
  const bounds = calculateBounds(superpixels);
  const cells = Array.from(
    { length: GRID_SIZE * GRID_SIZE },
    (): Cell => ({ sizePx: 0, boundaryLengthPx: 0, samples: [] }),
  );

  function getCell({ x, y }: Superpixel): Cell {
    const column = Math.floor(
      (GRID_SIZE * (x - bounds.x)) / (bounds.width + 1),
    );
    const row = Math.floor((GRID_SIZE * (y - bounds.y)) / (bounds.height + 1));
    return cells[row * GRID_SIZE + column];
  }

  for (const superpixel of superpixels) {
    getCell(superpixel).sizePx += superpixel.indices.length;
  }
  for (const signature of signatures) {
    for (const { first, crossings } of signature.boundary.borders) {
      const cell = getCell(first);
      cell.boundaryLengthPx += crossings.length;
      while (
        cell.boundaryLengthPx >
        (cell.samples.length + 1) * SAMPLE_SPACING_PX
      ) {
        cell.samples.push(signature);
      }
    }
  }
  return cells.filter(cell => cell.samples.length > 0);
}

function hasRepeats({ sizePx, samples }: Cell, signature: Signature): boolean {
  const {
    lighterLogThickness,
    darkerLogThickness,
    meanTint,
    colorStep,
    stepTolerance,
  } = signature;
  let missingLengthPx = MIN_LENGTH_PER_CELL_WIDTH * Math.sqrt(sizePx);
  for (
    let position = 0;
    position < samples.length && missingLengthPx > 0;
    position++
  ) {
    const sample = samples[position];
    if (
      Math.abs(sample.colorStep.luma - colorStep.luma) < stepTolerance &&
      Math.abs(sample.meanTint - meanTint) < TINT_TOLERANCE &&
      Math.abs(sample.lighterLogThickness - lighterLogThickness) <
        LOG_THICKNESS_TOLERANCE &&
      Math.abs(sample.darkerLogThickness - darkerLogThickness) <
        LOG_THICKNESS_TOLERANCE &&
      measureContrast(subtractColors(sample.colorStep, colorStep)) <
        stepTolerance
    ) {
      missingLengthPx -= SAMPLE_SPACING_PX;
    }
  }
  return missingLengthPx <= 0;
}

/** Returns the boundaries that repeat all over the area, like those of stripes, motifs and bricks. */
export async function findPatternBoundaries(
  task: ChunkedTask,
  regions: readonly Region[],
): Promise<Set<Boundary>> {
  const signatures = await listSignatures(task, regions);
  const cells = sampleGrid(regions, signatures);
  const minAreaPx =
    MIN_PATTERN_AREA_SHARE * sumBy(regions, region => region.sizePx);
  const sampledAreaPx = sumBy(cells, cell => cell.sizePx);

  function isPattern(signature: Signature): boolean {
    let possibleAreaPx = sampledAreaPx;
    for (
      let position = 0;
      position < cells.length && possibleAreaPx > minAreaPx;
      position++
    ) {
      if (!hasRepeats(cells[position], signature)) {
        possibleAreaPx -= cells[position].sizePx;
      }
    }
    return possibleAreaPx > minAreaPx;
  }

  const boundaries = new Set<Boundary>();
  await task.forEachSlowItem(signatures, signature => {
    if (isPattern(signature)) {
      boundaries.add(signature.boundary);
    }
  });
  return boundaries;
}
