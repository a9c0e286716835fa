import { runSimulation } from '../runSimulation';

const SEED_COUNT = 100;

it('converges with no lost edit, lost payment or spurious copy', async () => {
  let copyCount = 0;

  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    copyCount += (await runSimulation(seed)).copyCount;
  }

  // Without real conflicts, the guarantees would hold trivially.
  expect(copyCount).toBeGreaterThan(SEED_COUNT);
});

it('repeats a run exactly for the same seed', async () => {
  expect(await runSimulation(7)).toEqual(await runSimulation(7));
});
