import { invalid, validate } from '@fmd/core/errors.js';
import { instrumentSchema } from '@fmd/core/instruments.js';
import { DAY, toUtcDay } from '@fmd/core/time.js';
import { saveInstruments } from '../../market/reference.js';
import { readBars, surveyBars } from './bar-file.js';
import { sumDays } from './sum-days.js';
import { createBarWriter } from './writer.js';

/** No file names its instrument. XXX and XXXX are ISO's codes for no currency and no market. */
function describe({ ric, name, assetClass, currency, exchange }) {
  const guessed = { name: ric, assetClass: 'equity', currency: 'XXX', exchange: 'XXXX' };
  const given = Object.entries({ name, assetClass, currency, exchange }).filter(([, text]) => text);
  const valid = validate(instrumentSchema, { ric, ...guessed, ...Object.fromEntries(given) });
  const fields = Object.fromEntries(given.map(([field]) => [field, valid[field]]));
  return { ric: valid.ric, ...fields, guessed };
}

export async function importBars(platform, file, options, report) {
  const { store, clock } = platform;
  const instrument = describe(options);
  const { ric } = instrument;
  const survey = await surveyBars(file, options);
  const writer = createBarWriter(store, survey.intraday ? 'importedBars' : 'dailyBars', report);
  const latest = survey.intraday ? clock.now() : toUtcDay(clock.now() + DAY);
  let read = 0;
  let span = null;

  for await (const { line, bar, problem, marksSplit } of readBars(file, options, survey)) {
    read += 1;
    if (problem || bar.time > latest) {
      report.skip(`line ${line}`, problem ?? 'The date is in the future.');
      continue;
    }
    if (!span) await saveInstruments(store, [instrument]);
    span ??= { from: bar.time, to: bar.time };
    if (bar.time < span.from) span.from = bar.time;
    if (bar.time > span.to) span.to = bar.time;
    if (marksSplit) report.progress(`line ${line} marks a split. Send it to /ingest/actions.`);
    await writer.add({ ric, ...bar });
  }
  if (!span) throw invalid('No row could be read as a bar.');

  const stored = await writer.finish();
  if (survey.intraday) await sumDays(platform, ric, span);
  else {
    await store.write((trx) =>
      trx
        .deleteFrom('summedDays')
        .where('ric', '=', ric)
        .where('time', '>=', span.from)
        .where('time', '<=', span.to)
        .execute(),
    );
  }
  return { read, stored, skipped: read - stored };
}
