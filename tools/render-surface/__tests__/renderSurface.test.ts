import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRectangleQuad } from '../../../src/domain/geometry';
import { scoreComposite } from '../scoreComposite';
import { encodePlainImage } from './encodePlainImage';

it('renders a scene directory from the command line', async () => {
  const sceneDirectory = await mkdtemp(path.join(tmpdir(), 'pelmet-scene-'));
  const outputPath = path.join(sceneDirectory, 'output.png');
  const files = {
    'before.png': await encodePlainImage('#E6E6E6'),
    'mask.png': await encodePlainImage('white'),
    'texture.png': await encodePlainImage('teal'),
    'scene.json': JSON.stringify({
      surface: 'wall',
      corners: createRectangleQuad({ x: 0, y: 0, width: 1, height: 1 }),
      widthM: 2,
      heightM: 2,
      textureWidthM: 1,
      textureHeightM: 1,
    }),
  };
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(sceneDirectory, name), content);
  }

  const result = spawnSync(
    'npm',
    ['run', 'render:surface', '--', sceneDirectory, outputPath],
    { encoding: 'utf8' },
  );

  expect(result).toMatchObject({ status: 0 });
  const actual = await readFile(outputPath);
  await rm(sceneDirectory, { recursive: true });
  expect(
    await scoreComposite({
      actual,
      expected: files['texture.png'],
      surfaceMask: files['mask.png'],
    }),
  ).toBeLessThan(6);
});
