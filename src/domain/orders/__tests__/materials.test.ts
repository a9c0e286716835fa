import {
  buildCurtainLine,
  buildCurtainPart,
} from '../../../testing/factories/order';
import { listAddableRoles } from '../materials';

const buildJoinedLine = (...shares) =>
  buildCurtainLine({
    parts: shares.map(bandWidthShare => buildCurtainPart({ bandWidthShare })),
  });

describe('listAddableRoles', () => {
  it('offers a main fabric beside a border', () => {
    expect(listAddableRoles(buildJoinedLine('0.2'))).toContain('main');
  });

  it('offers no main fabric when joined fabrics cover the width', () => {
    expect(listAddableRoles(buildJoinedLine('0.5', '0.5'))).not.toContain(
      'main',
    );
  });
});
