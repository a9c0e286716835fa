import type { AreaGraph } from '../areaGraph';
import { listSeeds } from '../listSeeds';
import type { Patch } from '../patches';

const WALL_GRAPH = { isFloor: false } as AreaGraph;

function buildBrick(luma: number): Patch {
  return {
    areaIndices: new Array(100).fill(0),
    crossingWidthPx: 0,
    color: { luma, warmth: 1, tint: 0 },
    grain: -1,
  } as Patch;
}

function isPaleBrickSeeded(repeatCount: number): boolean {
  const darkBrick = buildBrick(-3);
  const paleBrick = buildBrick(-1.8);
  const repeats = Array.from({ length: repeatCount }, () => buildBrick(-2.4));
  return listSeeds(WALL_GRAPH, darkBrick, [
    darkBrick,
    paleBrick,
    ...repeats,
  ]).has(paleBrick);
}

it('seeds a brick that resembles the candidate’s repeats but not the candidate', () => {
  expect(isPaleBrickSeeded(20)).toBe(true);
});

it('does not take a few similar patches for bricks', () => {
  expect(isPaleBrickSeeded(3)).toBe(false);
});
