import { join } from 'node:path';
import sharp from 'sharp';

import sampleRooms from '../../../src/assets/sample-rooms/sampleRooms.json';

const ROOM_DIRECTORY = join(__dirname, '../../../src/assets/sample-rooms');

describe.each(sampleRooms)('sample room $id', room => {
  it('records the pixel size of its photo', async () => {
    const metadata = await sharp(
      join(ROOM_DIRECTORY, `${room.id}.jpg`),
    ).metadata();

    expect(metadata).toMatchObject({
      width: room.widthPx,
      height: room.heightPx,
    });
  });

  it('has a curtain placement that covers the window', () => {
    const [topLeft, , bottomRight] = room.curtain.corners;

    const uncoveredPoints = room.windowOutline.filter(
      ({ x, y }) =>
        x < topLeft.x ||
        x > bottomRight.x ||
        y < topLeft.y ||
        y > bottomRight.y,
    );

    expect(uncoveredPoints).toEqual([]);
  });
});
