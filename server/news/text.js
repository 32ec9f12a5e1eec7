import { Parser } from 'htmlparser2';

const BLOCK =
  /^(p|br|div|li|tr|h[1-6]|hl[12]|blockquote|section|article|pre|figure|byline|ul|ol|table)$/;
const HIDDEN = new Set(['script', 'style', 'head', 'template', 'iframe', 'svg', 'hedline']);
const MARKUP = /<\/[a-z][a-z\d.]*>|<(?:p|br|img|script|div|iframe|svg)[\s/>]/i;

/** White space collapsed, and no control characters or direction overrides. */
export const toLine = (text) =>
  text
    .toWellFormed()
    .replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ')
    .trim();

function markupToLines(markup) {
  const parts = [];
  let hidden = 0;
  const edge = (step) => (name) => {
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
  const lines = MARKUP.test(text)
    ? markupToLines(text).split('\n')
    : text.split(/\n\s*\n/).map((part) => markupToLines(part.replaceAll('<', '&lt;')));
  return lines.map(toLine).filter(Boolean).join('\n\n');
}

export const fold = (text) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const SEARCH_WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])[\p{L}\p{N}]){1,40}/gu;

/** Distinct words without case or accents. Scripts with no spaces give a word a character. */
export const searchWords = (text) => [...new Set(fold(text).match(SEARCH_WORD))];
