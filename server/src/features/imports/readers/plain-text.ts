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

const convert = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', options: { linkBrackets: ['(', ')'], hideLinkHrefIfSameAsText: true } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** Text that mixes typed line breaks with HTML, as plain text. A link keeps its address. */
export function plainText(text: string): string {
  const tagCount = text.match(TAG_START)?.length;
  if (!tagCount) return decodeHTMLStrict(text);
  try {
    if (tagCount < LIMITS.storedText / 10) return convert(text.replace(TYPED_BRACKET, '&lt;'));
  } catch (error) {
    // Thousands of nested tags overflow the stack.
    if (!(error instanceof RangeError)) throw error;
  }
  throw new Skip('Its text has too much markup');
}
