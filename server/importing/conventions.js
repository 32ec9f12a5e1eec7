import { invalid } from '@fmd/core/errors.js';
import { dateOrderOf } from './dates.js';
import { decimalMarkOf } from './numbers.js';

/** Cells vote on a convention. A few damaged cells are outvoted; a real mixture is refused. */
function createPoll(evidenceOf, [first, second], question) {
  const votes = { [first]: 0, [second]: 0 };
  let doubtful;
  return {
    see(text, line) {
      const evidence = evidenceOf(text);
      if (evidence === 'either') doubtful ??= line ? `"${text}" on line ${line}` : `"${text}"`;
      else if (evidence) votes[evidence] += 1;
    },
    result() {
      if (votes[first] > votes[second] * 4) return first;
      if (votes[second] > votes[first] * 4) return second;
      if (votes[first]) throw invalid(`The file mixes two spellings. ${question}`);
      if (doubtful) throw invalid(`${doubtful} can be read two ways. ${question}`);
      return first;
    },
  };
}

/** Show it a file's cells, and `settle` gives `{ dateOrder, decimalMark }` or refuses to guess. */
export function createConventions() {
  const dates = createPoll(
    dateOrderOf,
    ['dmy', 'mdy'],
    'Say whether the day or the month comes first with --date-order dmy or mdy.',
  );
  const numbers = createPoll(
    decimalMarkOf,
    ['.', ','],
    'Name the decimal mark with --decimal point or comma.',
  );
  return {
    seeDate: dates.see,
    seeNumber(text, separator, line) {
      // Only the locales that separate with semicolons also group thousands with a point.
      const plain = separator !== ';' && /^[^.,]*\.\d{3}$/.test(text);
      if (!plain) numbers.see(text, line);
    },
    settle: ({ dateOrder, decimal }) => ({
      dateOrder: dateOrder ?? dates.result(),
      decimalMark: { point: '.', comma: ',' }[decimal] ?? numbers.result(),
    }),
  };
}
