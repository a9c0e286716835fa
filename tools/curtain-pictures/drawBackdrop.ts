import sharp from 'sharp';
import {
  calculateTop,
  createCurtainProfile,
} from '../../src/domain/curtain/profile';
import {
  createHomography,
  interpolatePoints,
  projectPoint,
  type Point,
} from '../../src/domain/geometry';
import type { CurtainLayer } from '../../src/domain/records';

const TOP_SEGMENT_COUNT = 40;
/** The glass is the curtain's outline, scaled toward a point of the unit square. */
const GLASS_SCALE = 0.8;
const GLASS_CENTER = { x: 0.5, y: 0.45 };

function drawWindow(layer: CurtainLayer): string {
  const profile = createCurtainProfile(layer);
  const planeToPhoto = createHomography(layer.corners);
  const topEdge = Array.from({ length: TOP_SEGMENT_COUNT + 1 }, (_, index) => {
    const x = index / TOP_SEGMENT_COUNT;
    const topM = calculateTop(profile, x * profile.widthM);
    return { x, y: topM / profile.heightM };
  });

  function formatPoints(points: Point[]): string {
    return points
      .map(point => interpolatePoints(GLASS_CENTER, point, GLASS_SCALE))
      .map(point => projectPoint(planeToPhoto, point))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  const glass = formatPoints([...topEdge, { x: 1, y: 1 }, { x: 0, y: 1 }]);
  const mullion = formatPoints([
    topEdge[TOP_SEGMENT_COUNT / 2],
    { x: 0.5, y: 1 },
  ]);
  return `
    <polygon points="${glass}" fill="url(#view)" stroke="#C9C2B8" stroke-width="0.036" />
    <path d="M${glass}Z M${mullion}" fill="none" stroke="#FBFAF7" stroke-width="0.024" />`;
}

function isWhollyVisible({ corners }: CurtainLayer): boolean {
  return corners.every(({ y }) => y <= 1);
}

/** Draws a square of wall as a PNG, with a window behind each layer that is not a close-up. */
export function drawBackdrop(
  layers: CurtainLayer[],
  sizePx: number,
): Promise<Uint8Array> {
  const svg = `
    <svg width="${sizePx}" height="${sizePx}" viewBox="0 0 1 1" stroke-linejoin="round">
      <linearGradient id="wall">
        <stop stop-color="#E9E4DC" /><stop offset="1" stop-color="#DFD9D0" />
      </linearGradient>
      <linearGradient id="view" x2="0" y2="1">
        <stop stop-color="#DDEEFF" /><stop offset="0.55" stop-color="#F8FCFF" />
        <stop offset="0.8" stop-color="#E9F8DA" /><stop offset="1" stop-color="#C5D9B0" />
      </linearGradient>
      <rect width="1" height="1" fill="url(#wall)" />
      ${layers.filter(isWhollyVisible).map(drawWindow).join('')}
    </svg>`;
  return sharp(Buffer.from(svg.trim())).png().toBuffer();
}
