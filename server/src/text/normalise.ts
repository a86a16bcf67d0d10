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

/**
 * Text as the words that a person would type for it: lower case, with accents and punctuation
 * folded, katakana as hiragana, and Hangul as jamo, so that a half-typed syllable is a prefix.
 */
export const normalise = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʼ`\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(SPELT_OUT_PATTERN, (letter) => SPELT_OUT[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();

/** Equal for two spellings of one title or name. A title of symbols alone, such as "÷", keeps them. */
export const sameNameKey = (text: string): string =>
  (normalise(text) || text.normalize('NFKC')).replace(/\s/g, '');
