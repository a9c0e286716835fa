import { CacheLease } from '../imageCache';

function flushPromises() {
  return new Promise(setImmediate);
}

it('creates an image once for all leases that ask for its key', async () => {
  const createImage = jest.fn(() => ({ dispose: jest.fn() }));

  await Promise.all([
    new CacheLease().deriveImage(['shared'], createImage),
    new CacheLease().deriveImage(['shared'], createImage),
  ]);

  expect(createImage).toHaveBeenCalledTimes(1);
});

it('disposes an image when its last lease is released', async () => {
  const image = { dispose: jest.fn() };
  const leases = [new CacheLease(), new CacheLease()];
  await Promise.all(
    leases.map(lease => lease.deriveImage(['counted'], () => image)),
  );

  leases[0].release();
  await flushPromises();
  expect(image.dispose).not.toHaveBeenCalled();

  leases[1].release();
  await flushPromises();
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

it('disposes an image that finishes loading after its release', async () => {
  const image = { dispose: jest.fn() };
  const lease = new CacheLease();
  const pendingImage = lease.deriveImage(['late'], () =>
    flushPromises().then(() => image),
  );

  lease.release();
  await pendingImage;

  expect(image.dispose).toHaveBeenCalledTimes(1);
});

it('refuses to load into a released lease', async () => {
  const lease = new CacheLease();
  lease.release();

  await expect(lease.deriveValue(['value'], () => 1)).rejects.toThrow(
    'released',
  );
});

it('names the key of a file that is not an image', async () => {
  await expect(
    new CacheLease().loadImage(['broken.jpg'], async () =>
      Uint8Array.of(1, 2, 3),
    ),
  ).rejects.toThrow('broken.jpg');
});

it('computes a failed value again after its lease is released', async () => {
  const lease = new CacheLease();
  await expect(
    lease.deriveValue(['retried'], () =>
      Promise.reject(new Error('Read failed')),
    ),
  ).rejects.toThrow();
  lease.release();

  expect(await new CacheLease().deriveValue(['retried'], () => 7)).toBe(7);
});
