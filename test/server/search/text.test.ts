import fc from 'fast-check';
import { expect, test } from 'vitest';
import { oneSlipApart } from '../../../server/src/features/search/spelling';
import { normalise, sameNameKey } from '../../../server/src/text/normalise';

const SEEDED = { seed: 1, numRuns: 2000 };

test.each([
  ['Wieża Jaskółki', 'wieza jaskolki'],
  ['Die Weiße Rose', 'DIE WEISSE ROSE'],
  ['Diriliş: Ertuğrul', 'DİRİLİŞ ERTUĞRUL'],
  ['Ocean’s Eleven', "ocean's eleven"],
  ['ＡＫＩＲＡ', 'akira'],
  ['ｺﾞｼﾞﾗ', 'ごじら'],
  ['Οδυσσεύς', 'ΟΔΥΣΣΕΥΣ'],
])('%s and %s are one name', (a, b) => {
  expect(sameNameKey(a)).toBe(sameNameKey(b));
});

test.each([
  ['÷', '×'],
  ['ゴジラ', 'コシラ'],
  ['각', '가'],
])('%s and %s are two names', (a, b) => {
  expect(sameNameKey(a)).not.toBe(sameNameKey(b));
});

test.each(['ㄱ 고 괴 굄 괴무 괴물', 'ㄷ 다 달 닭 닭ㄱ 닭가 닭강', 'ㅇ 오 올 옮 올미'])(
  'each of %s, as a Korean keyboard shows them, begins the next',
  (states) => {
    const keys = states.split(' ').map(normalise);
    expect(keys.map((key) => key.length)).toEqual(keys.map((_, typed) => typed + 1));
    for (const key of keys) expect(keys.at(-1).startsWith(key)).toBe(true);
  },
);

test('normalised text is only words and single spaces, so it is safe in a tsquery', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(normalise(text)).toMatch(/^([\p{L}\p{N}\p{M}]+( (?=.)|$))*$/u);
    }),
    SEEDED,
  );
});

test('two words are one slip apart exactly when one edit turns one into the other', () => {
  const letters = ['a', 'b', 'c'];
  const word = fc.string({ unit: fc.constantFrom(...letters), maxLength: 4 });
  const edits = (text) =>
    [...text, ''].flatMap((_, at) => {
      const [head, tail] = [text.slice(0, at), text.slice(at)];
      const swapped = tail.charAt(1) + tail.charAt(0) + tail.slice(2);
      const written = letters.flatMap((letter) => [letter + tail, letter + tail.slice(1)]);
      return [tail.slice(1), swapped, ...written].map((end) => head + end);
    });
  fc.assert(
    fc.property(word, word, (a, b) => {
      expect(oneSlipApart(a, b)).toBe(a !== b && edits(a).includes(b));
    }),
    SEEDED,
  );
});
