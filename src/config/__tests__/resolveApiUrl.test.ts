import { resolveApiUrl } from '../resolveApiUrl';

it('uses the configured address without its trailing slash', () => {
  expect(
    resolveApiUrl({
      apiUrl: 'https://api.example.com/',
      scriptUrl: 'assets://index.android.bundle',
    }),
  ).toBe('https://api.example.com');
});

it.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8000',
  ],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
])('finds the development machine from %s', (scriptUrl, expectedUrl) => {
  expect(resolveApiUrl({ scriptUrl })).toBe(expectedUrl);
});

it('rejects an embedded bundle without a configured address', () => {
  expect(() =>
    resolveApiUrl({ scriptUrl: 'file:///Pelmet.app/main.jsbundle' }),
  ).toThrow('PELMET_API_URL must be set');
});
