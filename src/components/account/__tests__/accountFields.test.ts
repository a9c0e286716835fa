import {
  createAccountSchema,
  normalizeEmail,
  normalizeResetCode,
} from '../accountFields';

function isValid(values) {
  return createAccountSchema(key => key, Object.keys(values)).isValidSync(
    values,
  );
}

it.each([' Studio@Example.com ', 'ｓｔｕｄｉｏ＠example.com'])(
  'normalises the email %p',
  text => {
    expect(normalizeEmail(text)).toBe('studio@example.com');
  },
);

it.each(['123 456', ' 123-456\n', '１２３４５６'])(
  'normalises the code %p',
  text => {
    expect(normalizeResetCode(text)).toBe('123456');
  },
);

it.each([
  { email: '' },
  { email: 'studio@example' },
  { email: 'studio example.com' },
  { password: '' },
  { newPassword: '1234567' },
  { newPassword: 'x'.repeat(129) },
  { code: '12345' },
])('rejects %j', values => {
  expect(isValid(values)).toBe(false);
});

it('accepts values as people type them', () => {
  expect(
    isValid({
      email: ' Studio@Example.co.uk ',
      newPassword: '窗帘窗帘窗帘窗帘',
      code: '123 456',
    }),
  ).toBe(true);
});
