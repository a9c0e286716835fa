import { ChunkedTask } from '../ChunkedTask';

const ITEMS = Array(5000).fill(0);

beforeEach(() => {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 20));
});

afterEach(() => jest.restoreAllMocks());

it('lets a timer run in the middle of a long loop', async () => {
  let visitCount = 0;
  let visitCountAtTimer;
  setTimeout(() => (visitCountAtTimer = visitCount), 0);

  await new ChunkedTask().forEach(ITEMS, () => visitCount++);

  expect(visitCountAtTimer).toBeLessThan(visitCount);
});

it('stops a loop when its signal is aborted', async () => {
  const controller = new AbortController();
  const visit = jest.fn(() => controller.abort());

  await expect(
    new ChunkedTask(controller.signal).forEach(ITEMS, visit),
  ).rejects.toThrow('cancelled');

  expect(visit.mock.calls.length).toBeLessThan(ITEMS.length);
});
