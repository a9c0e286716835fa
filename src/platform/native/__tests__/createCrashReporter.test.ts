/**
 * This environment selects the CommonJS builds of the Sentry packages, which need no transform.
 * @jest-environment node
 */
import { flush, getCurrentScope } from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { createCrashReporter } from '../createCrashReporter';

// The real JavaScript SDK runs. It looks its native module up when it is imported.
jest.mock('@sentry/react-native', () => {
  require('react-native').NativeModules.RNSentry = {
    captureEnvelope: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { name: "Mara Ellis's iPad", model: 'iPad14,3' } },
    }),
    fetchNativeRelease: async () => null,
    fetchNativeSdkInfo: async () => null,
    initNativeSdk: jest.fn(),
  };
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.example.com/1';
const CUSTOMER_NAME = 'Mara Ellis';
const { captureEnvelope, initNativeSdk } = NativeModules.RNSentry;

/** Builds an error with the stack format of a Hermes release build. */
function buildError(message, options) {
  const error = new RangeError(message, options);
  error.stack = `RangeError: ${message}\n    at saveRecord (address at main.jsbundle:1:4821)`;
  return error;
}

/** Resolves the text that the native SDK receives for upload. */
async function captureReport(dsn, error) {
  createCrashReporter(dsn).reportError(error);
  await flush();
  return captureEnvelope.mock.calls
    .map(([base64]) => Buffer.from(base64, 'base64').toString())
    .join('');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // In development the SDK asks Metro to symbolicate each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
  getCurrentScope().clear().setClient(undefined);
});

it.each([
  ['the message', buildError(`name is too long, received ${CUSTOMER_NAME}`)],
  ['a message line like a frame', buildError(`Note:\n at ${CUSTOMER_NAME}:1`)],
  ['the cause', buildError('Failed', { cause: new Error(CUSTOMER_NAME) })],
  ['a thrown record', { name: CUSTOMER_NAME }],
  ['a thrown string', CUSTOMER_NAME],
])('reports an error without the name in %s', async (_source, error) => {
  const report = await captureReport(DSN, error);

  expect(report).toContain('"exception"');
  expect(report).not.toContain(CUSTOMER_NAME);
});

it('reports an error without the data of its scope', async () => {
  getCurrentScope()
    .setUser({ username: CUSTOMER_NAME })
    .setTag('customer', CUSTOMER_NAME)
    .setExtra('customer', CUSTOMER_NAME)
    .setContext('customer', { name: CUSTOMER_NAME });

  const report = await captureReport(DSN, buildError('Failed'));

  expect(report).toContain('"exception"');
  expect(report).not.toContain(CUSTOMER_NAME);
});

it.each([
  ['error type', '"type":"RangeError"'],
  ['code location', '"function":"saveRecord"'],
  ['device model', '"model":"iPad14,3"'],
])('reports the %s', async (_field, expectedText) => {
  const report = await captureReport(DSN, buildError('Failed'));

  expect(report).toContain(expectedText);
});

it('does not restart the native SDK, which would remove its filter', () => {
  createCrashReporter(DSN);

  expect(initNativeSdk).not.toHaveBeenCalled();
});

it('reports nothing without a DSN', async () => {
  expect(await captureReport(undefined, buildError('Failed'))).toBe('');
});
