import { createInMemoryImageFiles } from '../../../testing/renderScenePixels';
import { CacheLease } from '../../scene/imageCache';
import { prepareScene } from '../../scene/renderScene';
import { sceneCounters } from '../../scene/sceneCounters';
import { buildMedia, buildPanel } from './curtainPixels';

it('decodes and resizes only the new swatch when the fabric changes', async () => {
  const files = createInMemoryImageFiles(await buildMedia());
  const lease = new CacheLease();
  const prepareFabric = name =>
    prepareScene(
      { scene: { photoKey: 'photo', layers: [buildPanel(name)] }, files },
      lease,
    );
  await prepareFabric('red');
  const initialCounters = { ...sceneCounters };

  await prepareFabric('blue');

  expect(sceneCounters).toMatchObject({
    decodedImageCount: initialCounters.decodedImageCount + 1,
    derivedImageCount: initialCounters.derivedImageCount + 1,
    derivedValueCount: initialCounters.derivedValueCount,
    compiledShaderCount: initialCounters.compiledShaderCount,
  });
  lease.release();
});
