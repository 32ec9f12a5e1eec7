import { LINES } from '@fmd/core/financials.js';
import { conceptsOf } from './concepts.js';
import { groupVersions } from './figures.js';

const SHARE_LINES = LINES.filter(({ kind }) => kind !== 'money');
const SHARE_CONCEPTS = new Set(SHARE_LINES.flatMap(({ key }) => conceptsOf(key)));
const INCOME_CONCEPTS = new Set(conceptsOf('netIncome'));
const SMALLEST_SPLIT = 1.03;
const LARGEST_DRIFT = 1.45;
// Earnings per share are rounded to the cent.
const CENT = 0.01;

const apart = (a, b) => Math.max(Math.abs(a / b), Math.abs(b / a));

/**
 * The filing days from which figures are on a new share base. After a split, a filing repeats an
 * earlier period with the same income but another share count or EPS.
 */
function findRebasings(facts) {
  const placeOf = ({ filing, start, end }) => [filing, start, end].join();
  const incomes = new Map(
    facts
      .filter(({ concept }) => INCOME_CONCEPTS.has(concept))
      .map((fact) => [placeOf(fact), fact.value]),
  );
  const isRebased = (before, after) =>
    apart(before.value, after.value) > SMALLEST_SPLIT &&
    Math.abs(before.value - after.value) > 1.5 * CENT &&
    (after.unit === 'shares' || incomes.get(placeOf(before)) === incomes.get(placeOf(after)));

  const changes = [
    ...groupVersions(facts.filter(({ concept }) => SHARE_CONCEPTS.has(concept))).values(),
  ]
    .flatMap((versions) => versions.slice(1).map((after, place) => [versions[place], after]))
    .filter(([before, after]) => isRebased(before, after))
    .sort(([, a], [, b]) => a.filed.localeCompare(b.filed));
  const days = [];
  for (const [before, after] of changes) {
    if (!days.some((day) => before.filed < day && day <= after.filed)) days.push(after.filed);
  }
  return days;
}

function shareCount({ kind }, figure, netIncome) {
  if (kind === 'shares') return Number(figure.value);
  // An EPS of a few cents is too coarse to tell a share count from.
  return netIncome && Math.abs(figure.value) >= 10 * CENT ? netIncome.value / figure.value : null;
}

/**
 * Gives `mark(periods)`, which sets `shareBase` on per-share figures and share counts: 0 for the
 * newest base, and higher for each earlier one. A split restates only the periods filed after it.
 */
export function createShareBaseMarker(facts) {
  const rebasings = findRebasings(facts);
  return function mark(periods) {
    for (const line of SHARE_LINES) {
      let jumps = 0;
      let newer = null;
      for (const { lines } of periods.filter((period) => period.lines[line.key])) {
        const figure = lines[line.key];
        const splits = rebasings.filter((day) => day > figure.filed).length;
        const count = shareCount(line, figure, lines.netIncome);
        // A jump that no filing explains is taken for a split too.
        if (count && newer?.splits === splits && apart(count, newer.count) > LARGEST_DRIFT)
          jumps += 1;
        if (count) newer = { count, splits };
        figure.shareBase = splits + jumps;
      }
    }
  };
}
