import { scoreComposite } from '../scoreComposite';
import { encodePlainImage } from './encodePlainImage';

it('scores black against white as the full CIEDE2000 range', async () => {
  const white = await encodePlainImage('white');

  const score = await scoreComposite({
    actual: await encodePlainImage('black'),
    expected: white,
    surfaceMask: white,
  });

  expect(score).toBeCloseTo(100);
});
