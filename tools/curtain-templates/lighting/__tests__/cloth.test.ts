import { createSurface } from '../../mesh/mesh';
import { lightSheer, lightVerticalFolds } from '../cloth';
import { CHANNEL_COUNT, CHANNELS } from '../litMesh';

const VALLEY_COLUMN = 36;
const LEFT_FACING_COLUMN = 49;
const CREST_COLUMN = 54;

const sineFolds = createSurface(109, 2, (u, v) => ({
  x: 0.4 * u,
  y: 1 + v,
  z: -0.05 * Math.cos(6 * Math.PI * u),
}));

function readChannel({ shading }, column, channel) {
  return shading[column * CHANNEL_COUNT + CHANNELS[channel]];
}

it('gives an unoccluded crest an irradiance of about 1', () => {
  const litMesh = lightVerticalFolds(sineFolds);

  expect(readChannel(litMesh, CREST_COLUMN, 'leftLight')).toBeCloseTo(1, 1);
});

it('occludes a valley', () => {
  const litMesh = lightVerticalFolds(sineFolds);

  expect(readChannel(litMesh, VALLEY_COLUMN, 'leftLight')).toBeLessThan(0.5);
});

it('lights a flank more from the side that it faces', () => {
  const litMesh = lightVerticalFolds(sineFolds);

  expect(readChannel(litMesh, LEFT_FACING_COLUMN, 'leftLight')).toBeGreaterThan(
    readChannel(litMesh, LEFT_FACING_COLUMN, 'rightLight'),
  );
});

it('makes a sheer more opaque on a flank than on a crest', () => {
  const litMesh = lightSheer(sineFolds);

  expect(readChannel(litMesh, LEFT_FACING_COLUMN, 'opacity')).toBeGreaterThan(
    readChannel(litMesh, CREST_COLUMN, 'opacity'),
  );
});
