import { runSimulation } from './runSimulation';

/** Usage: npm run simulate:sync -- [seed_count] [first_seed] */
async function main(): Promise<void> {
  const [seedCount = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
  if (
    !Number.isInteger(seedCount) ||
    !Number.isInteger(firstSeed) ||
    seedCount < 1
  ) {
    throw new RangeError(
      `seed_count and first_seed must be positive integers, received ${process.argv
        .slice(2)
        .join(' ')}`,
    );
  }

  const totals: Record<string, number> = {};
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    for (const [name, count] of Object.entries(await runSimulation(seed))) {
      totals[name] = (totals[name] ?? 0) + count;
    }
  }
  console.log(`${seedCount} seeds passed`, totals);
}

main();
