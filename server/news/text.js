import { invalid } from '@fmd/core/errors.js';
import { Parser } from 'htmlparser2';

// The parser's cost grows with the square of the depth.
export const MAX_NESTING = 500;

const BLOCK =
  /^(p|br|div|li|tr|h[1-6]|hl[12]|blockquote|section|article|pre|figure|figcaption|byline|ul|ol|d[ltd]|table|hr)$/;
const HIDDEN = new Set(['script', 'style', 'head', 'template', 'iframe', 'svg', 'hedline']);
const BLOCK_MARKUP = /<\/?(?:p|br|div|li|tr|h[1-6]|script|style|iframe|svg)[\s/>]/i;
const INLINE_MARKUP = /<\/[a-z][a-z\d.:]*>|<[a-z]+\s+[a-z-]+=/i;
// Wires wrap long lines, so a line break ends a paragraph only where a sentence ends.
const PARAGRAPH_END = /\n[^\S\n]*\n|(?<=[.!?。]["”]?[^\S\n]{0,9})\n(?=[^\S\n]{0,99}[^\s\p{Ll}])/u;

/** White space collapsed, and no control characters or direction overrides. */
export const toLine = (text) =>
  text
    .toWellFormed()
    .normalize()
    .replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ')
    .trim();

function markupToLines(markup) {
  const parts = [];
  let hidden = 0;
  let depth = 0;
  const edge = (step) => (name) => {
    depth += step;
    if (depth > MAX_NESTING) throw invalid(`Its markup nests over ${MAX_NESTING} levels deep.`);
    if (HIDDEN.has(name)) hidden += step;
    if (BLOCK.test(name)) parts.push('\n');
    else if (name === 'td' || name === 'th') parts.push(' ');
  };
  new Parser(
    {
      onopentagname: edge(1),
      onclosetag: edge(-1),
      ontext: (text) => hidden <= 0 && parts.push(text.replace(/\s+/g, ' ')),
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  ).end(markup);
  return parts.join('');
}

/** Plain paragraphs, a blank line apart. In text that is no markup, "<IBM.N>" and "a < b" stay. */
export function toParagraphs(text) {
  const asMarkup = (part) => (INLINE_MARKUP.test(part) ? part : part.replaceAll('<', '&lt;'));
  const parts = BLOCK_MARKUP.test(text) ? [text] : text.split(PARAGRAPH_END).map(asMarkup);
  const lines = parts.flatMap((part) => markupToLines(part).split('\n'));
  return lines.map(toLine).filter(Boolean).join('\n\n');
}

// Letters whose stroke or ligature is no separate accent in Unicode.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Without case or accents. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}øłđıßæœ]/gu, (letter) => PLAIN_LETTERS[letter] ?? '');

const SEARCH_WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])[\p{L}\p{N}]){1,40}/gu;

/** Distinct words without case or accents. Scripts with no spaces give a word a character. */
export const searchWords = (text) => [...new Set(fold(text).match(SEARCH_WORD))];
