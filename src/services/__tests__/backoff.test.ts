import { calculateRetryDelayMs } from '../backoff';

afterEach(() => jest.restoreAllMocks());

it.each([
  { failureCount: 1, random: 0, expectedMs: 1_000 },
  { failureCount: 1, random: 1, expectedMs: 2_000 },
  { failureCount: 4, random: 0, expectedMs: 8_000 },
  { failureCount: 5_000, random: 1, expectedMs: 60_000 },
])(
  'waits $expectedMs ms after $failureCount failures',
  ({ failureCount, random, expectedMs }) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);

    expect(calculateRetryDelayMs(failureCount)).toBe(expectedMs);
  },
);
