import { LIMITS } from '@taste-archive/contract';
import { decodeHTMLStrict } from 'entities';
import { compile } from 'html-to-text';
import { Skip } from './refusals';

const TAG_NAMES =
  `a b blockquote br cite code del div em font h[1-6] hr i iframe img ins li ol p pre
  s script small span spoiler strike strong style sub sup u ul`.split(/\s+/);
const TAG = `/?(?:${TAG_NAMES.join('|')})(?:\\s*/?>|\\s+[\\w-]+\\s*=)`;
const TAG_START = new RegExp(`<${TAG}`, 'gi');
/** As in "<3" or "<sigh>", which an HTML parser would swallow. */
const TYPED_BRACKET = new RegExp(`<(?!${TAG})`, 'gi');

const MAX_TAGS = 10_000;
/** Stands for what is nested too deep to convert. No cell holds this character. */
const CUT = '\0';

const convert = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100, ellipsis: CUT },
  selectors: [
    { selector: 'a', options: { linkBrackets: ['(', ')'], hideLinkHrefIfSameAsText: true } },
    ...'h1 h2 h3 h4 h5 h6 blockquote ul ol li'
      .split(' ')
      .map((selector) => ({ selector, format: 'block' })),
    // Only the outermost are indented, since each level would copy all the text inside it.
    { selector: 'body > blockquote', format: 'blockquote' },
    { selector: 'body > ul', format: 'unorderedList' },
    { selector: 'body > ol', format: 'orderedList' },
  ],
});

/** Text that mixes typed line breaks with HTML, as plain text. A link keeps its address. */
export function plainText(text: string): string {
  const tagCount = text.match(TAG_START)?.length;
  if (!tagCount) return decodeHTMLStrict(text);
  const fits = tagCount <= MAX_TAGS && text.length <= 3 * LIMITS.storedText;
  const plain = fits ? convert(`<html><body>${text.replace(TYPED_BRACKET, '&lt;')}`) : CUT;
  if (plain.includes(CUT)) throw new Skip('Its text is too long, or has too much markup');
  return plain;
}
