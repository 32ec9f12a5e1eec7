import { invalid } from '@fmd/core/errors.js';
import { DAY } from '@fmd/core/time.js';
import { createConventions } from '../../importing/conventions.js';
import { readStamp, stampText } from '../../importing/dates.js';
import { createLocalTime } from '../../importing/local-time.js';
import { readNumber } from '../../importing/numbers.js';
import { headingKey, isRagged } from '../../importing/table.js';
import { FIGURES, PRICES } from '../bars.js';
import { isEveningOpening } from './bar-file.js';
import { readBarRows } from './columns.js';

// Over these first rows every cell counts as evidence, such as a change of "0,26%".
const CLOSELY_READ = 200;
const ENOUGH_STEPS = 7;
const PROGRESS_EVERY = 500_000;

function checkColumns({ headings, places }, report) {
  const [, place, rivals] = places.find(([field]) => field === 'close');
  const names = headings.filter((heading) => /^(close|pxlast)\d*$/.test(headingKey(heading)));
  if (rivals.length > 0 || names.length > 1) {
    throw invalid(`The file has several ${headings[place]} columns. Choose one with --columns.`);
  }
  const lacking = FIGURES.filter((figure) => !places.some(([field]) => field === figure));
  const unread = headings.filter(
    (heading, at) => headingKey(heading) && !places.some(([, used]) => used === at),
  );
  if (lacking.length > 0 && unread.length > 0) {
    report.progress(
      `found no ${lacking.join(', ')}, and passed over "${unread.join('", "')}". See --columns.`,
    );
  }
}

/** Real files have a few such bars. Most are so only when the columns are not what they seem. */
function checkRanges(rows, decimalMark) {
  const outside = rows.filter(({ values }) => {
    const [open, high, low, close] = PRICES.map(
      (field) => Number(readNumber(values[field], decimalMark)) || NaN,
    );
    return [open, close].some((price) => price > high || price < low);
  });
  if (outside.length > 2 && outside.length > rows.length / 2) {
    throw invalid(
      `Most opens or closes lie outside their high and low, as on line ${outside[0].line}. ` +
        'Name the columns in order with --columns.',
    );
  }
}

/** No market closes on a Sunday evening, so a file with that time gives each bar's opening. */
function isSundayOpening({ day, clock, offset }) {
  const instant = Date.parse(day) + clock - offset;
  return offset !== null && isEveningOpening(instant) && new Date(instant).getUTCDay() === 0;
}

/** How each row's time stands to the one before, counted over the file. */
function createSteps() {
  const steps = { all: 0, withinDay: 0, rising: 0, repeated: 0, opensOnSunday: false };
  let previous;
  return Object.assign(steps, {
    see(stamp) {
      if (previous) steps.all += 1;
      if (previous?.day === stamp.day) {
        steps[previous.clock === stamp.clock ? 'repeated' : 'withinDay'] += 1;
        steps.rising += Math.sign(stamp.clock - previous.clock);
      } else {
        steps.opensOnSunday ||= isSundayOpening(stamp);
      }
      previous = stamp;
    },
  });
}

/** Whether all but the newest of the sorted `days` lie about a week, or a month, apart. */
export function areWeekly(days) {
  const gaps = days.slice(1, -1).map((day, place) => Date.parse(day) - Date.parse(days[place]));
  return gaps.length >= ENOUGH_STEPS && gaps.every((gap) => gap > 4 * DAY && gap < 36 * DAY);
}

/** Reads the whole file once and settles how to read it, so that a refusal stores nothing. */
export async function surveyBars(file, options, report) {
  const conventions = createConventions();
  const steps = createSteps();
  const symbols = new Set();
  const found = { dated: 0, zoneless: false, withSeconds: false, volume: false };
  const leading = [];
  let first;

  function see(row) {
    const { values, cells, separator, line } = row;
    found.withSeconds ||= /^\d{5,6}$/.test(values.time);
    const text = stampText(values, found.withSeconds);
    const stamp = readStamp(text, 'dmy') ?? readStamp(text, 'mdy');
    if (!stamp || isRagged(row)) return;
    conventions.seeDate(text, line);
    found.volume ||= /[1-9]/.test(values.volume);
    if (found.dated < CLOSELY_READ) {
      leading.push(row);
      for (const cell of cells)
        if (cell !== values.date) conventions.seeNumber(cell, separator, line);
    } else {
      for (const field of FIGURES) conventions.seeNumber(values[field], separator, line);
    }
    if (values.symbol && symbols.add(values.symbol.toUpperCase()).size > 1) {
      throw invalid(`The file mixes ${[...symbols].join(' and ')}. Import one instrument a file.`);
    }
    steps.see(stamp);
    found.zoneless ||= stamp.offset === null && stamp.clock !== null;
    if (++found.dated % PROGRESS_EVERY === 0) report.progress(`${found.dated} rows checked`);
  }

  for await (const rows of readBarRows(file, options)) {
    first ??= rows[0];
    rows.forEach(see);
  }

  if (!first) throw invalid('There are no rows under the header.');
  checkColumns(first, report);
  if (found.dated === 0) {
    const fault = isRagged(first) ? 'cells that do not match the header' : 'no readable date';
    throw invalid(`No row can be read. Line ${first.line} has ${fault}.`);
  }
  if (!options.interval && steps.all >= ENOUGH_STEPS && steps.repeated > steps.all * 0.6) {
    throw invalid('Most rows repeat the date of the one before. Name the time with --columns.');
  }
  // A daily file may list its unfinished day twice, with two times.
  const intraday = options.interval
    ? options.interval === 'intraday'
    : steps.withinDay > steps.all / 4;
  const headedUtc = first.headings.some((heading) => /\b(gmt|utc)\b(?![+-])/i.test(heading));
  const zone = options.tz ?? (headedUtc ? 'UTC' : null);
  if (intraday && found.zoneless && !zone) {
    throw invalid('The times have no zone. Name it, such as --tz America/New_York or --tz UTC.');
  }
  const { dateOrder, decimalMark } = conventions.settle(options);
  checkRanges(leading, decimalMark);
  return {
    dateOrder,
    decimalMark,
    // MetaTrader has a traded volume for shares and futures, and only a count of ticks for FX.
    countsTicks: !found.volume && 'tickVolume' in first.values,
    intraday,
    opensOnSunday: steps.opensOnSunday,
    withSeconds: found.withSeconds,
    localTime: createLocalTime(zone ?? 'UTC', { newestFirst: steps.rising < 0 }),
  };
}
