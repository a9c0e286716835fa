import {
  AMOUNT_RULE,
  FULLNESS_RULE,
  NAME_SCHEMA,
  SIZE_RULE,
  validateDecimal,
} from '../validation';

describe('validateDecimal', () => {
  it.each(['0.1', '20', ''])('accepts the size %j', value => {
    expect(validateDecimal(value, SIZE_RULE)).toBeUndefined();
  });

  it.each([
    ['270', 'notMetres', SIZE_RULE],
    ['0.05', 'outOfRangeMetres', SIZE_RULE],
    ['wide', 'notNumber', SIZE_RULE],
    ['2.5555', 'tooManyDecimals', SIZE_RULE],
    ['3.1', 'outOfRange', FULLNESS_RULE],
    ['', 'required', FULLNESS_RULE],
    ['-5', 'tooSmall', AMOUNT_RULE],
    ['99999999999', 'tooLarge', AMOUNT_RULE],
  ])('rejects %j as %s', (value, expectedCode, rule) => {
    expect(validateDecimal(value, rule)?.code).toBe(expectedCode);
  });
});

describe('NAME_SCHEMA', () => {
  it('rejects a name of only spaces', () => {
    expect(NAME_SCHEMA.isValidSync('   ')).toBe(false);
  });

  it('rejects a name of 61 characters', () => {
    expect(NAME_SCHEMA.isValidSync('a'.repeat(61))).toBe(false);
  });

  it('counts code points, as the server does', () => {
    expect(NAME_SCHEMA.isValidSync('𠮷'.repeat(60))).toBe(true);
  });
});
