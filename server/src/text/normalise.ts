// Letters that Unicode does not take apart into a base letter and an accent.
const SPELT_OUT: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '&': ' and ',
};
const SPELT_OUT_PATTERN = new RegExp(`[${Object.keys(SPELT_OUT).join('')}]`, 'g');
const KATAKANA_TO_HIRAGANA = -0x60;

/** The keys that type a run of jamo, whose first is at `start`. */
const keystrokes = (start: number, keys: string): [string, string][] =>
  keys.split(' ').map((typed, at) => [String.fromCharCode(start + at), typed.normalize('NFKD')]);

// On the way to 기생 a keyboard shows 깃, so a final consonant must equal the initial one.
const JAMO_AS_TYPED = new Map([
  ...keystrokes(0x116a, 'ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ'),
  ...keystrokes(0x11a8, 'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ'),
  ...keystrokes(0x11b7, 'ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'),
]);

// Accents, the optional vowel marks of Hebrew and Arabic, apostrophes, and what has no shape.
const UNTYPED = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0655'’‘ʼʻ`\p{Default_Ignorable_Code_Point}]/gu;

/**
 * Text as the words that a person would type for it: lower case, with accents and punctuation
 * folded, katakana as hiragana, and Hangul as jamo, so that a half-typed syllable is a prefix.
 */
export const normalise = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNTYPED, '')
    .replace(SPELT_OUT_PATTERN, (letter) => SPELT_OUT[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/[\u116a-\u11c2]/g, (jamo) => JAMO_AS_TYPED.get(jamo) ?? jamo)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();

/** Equal for two spellings of one title or name. A title of symbols alone, such as "÷", keeps them. */
export const sameNameKey = (text: string): string =>
  (normalise(text) || text.normalize('NFKC')).replace(/\s/g, '');
