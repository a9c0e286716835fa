import { loadSkia } from '../skia/loadSkia';

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { computeSurfaceMask } from './computeSurfaceMask';
import { readGroundTruthScene } from './groundTruthScene';
import { renderGroundTruthScene } from './renderGroundTruthScene';

const USAGE =
  'Usage: npm run render:surface -- <scene_directory> <output.png> [--mask-output <mask.png>]';

/** npm runs a script in the project's root, and records the caller's directory in INIT_CWD. */
function resolvePath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

async function writeOutput(argument: string, bytes: Uint8Array): Promise<void> {
  const outputPath = resolvePath(argument);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, bytes);
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'mask-output': { type: 'string' } },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const sceneDirectory = resolvePath(positionals[0]);
  const maskOutput = values['mask-output'];

  const scene = await readGroundTruthScene(sceneDirectory);
  await loadSkia();
  const surfaceMask = maskOutput
    ? await computeSurfaceMask(scene)
    : await readFile(path.join(sceneDirectory, 'mask.png'));
  if (maskOutput) {
    await writeOutput(maskOutput, surfaceMask);
  }
  await writeOutput(
    positionals[1],
    await renderGroundTruthScene(scene, surfaceMask),
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
