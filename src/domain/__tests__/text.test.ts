import { removeUnstorableCharacters, truncateText } from '../text';

describe('removeUnstorableCharacters', () => {
  it.each([
    ['NUL', 'Ma\0ra'],
    ['a lone high surrogate', 'Mara\ud83d'],
    ['a lone low surrogate', 'Ma\ude00ra'],
  ])('removes %s', (_name, text) => {
    expect(removeUnstorableCharacters(text)).toBe('Mara');
  });

  it('keeps every other character', () => {
    expect(removeUnstorableCharacters('王芳 😀\n<b>&')).toBe('王芳 😀\n<b>&');
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('a😀b', 2)).toBe('a😀');
  });
});
