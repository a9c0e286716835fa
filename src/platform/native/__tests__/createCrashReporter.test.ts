import { init } from '@sentry/react-native';
import { createCrashReporter } from '../createCrashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const CUSTOMER_NAME = 'Mara Ellis';
const CODE_FRAME = {
  filename: 'app:///main.jsbundle',
  function: 'saveRecord',
  lineno: 1,
  colno: 4821,
};

const EVENT = {
  message: CUSTOMER_NAME,
  breadcrumbs: [{ message: `Touch on ${CUSTOMER_NAME}` }],
  contexts: {
    device: { name: `${CUSTOMER_NAME}'s iPad`, model: 'iPad14,3' },
    state: { name: CUSTOMER_NAME },
  },
  extra: { __serialized__: { name: CUSTOMER_NAME } },
  request: { url: `/library?q=${CUSTOMER_NAME}` },
  tags: { customer: CUSTOMER_NAME },
  user: { username: CUSTOMER_NAME },
  exception: {
    values: [
      {
        type: 'RangeError',
        value: `name is too long, received ${CUSTOMER_NAME}`,
        mechanism: {
          type: 'generic',
          handled: true,
          data: { argument: CUSTOMER_NAME },
        },
        stacktrace: {
          frames: [
            { filename: `app:///${CUSTOMER_NAME}` },
            { ...CODE_FRAME, vars: { name: CUSTOMER_NAME } },
          ],
        },
      },
    ],
  },
};

function getSentryOptions() {
  createCrashReporter('https://key@sentry.example.com/1');
  return init.mock.lastCall[0];
}

beforeEach(() => init.mockClear());

it('sends no customer data from any field of an event', () => {
  const report = getSentryOptions().beforeSend(EVENT);

  expect(JSON.stringify(report)).not.toContain(CUSTOMER_NAME);
});

it('keeps the error type and the code location', () => {
  const report = getSentryOptions().beforeSend(EVENT);

  expect(report.exception.values).toMatchObject([
    { type: 'RangeError', stacktrace: { frames: [CODE_FRAME] } },
  ]);
});

it('turns off sessions, breadcrumbs and attachments, which native crash reports would include', () => {
  expect(getSentryOptions()).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(init).not.toHaveBeenCalled();
});
