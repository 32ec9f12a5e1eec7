import { hasEntitlement } from '@fmd/core/accounts.js';
import { eventSpan } from '@fmd/core/companies.js';
import { notFound } from '@fmd/core/errors.js';
import { DAY, toUtcDay } from '@fmd/core/time.js';
import { readFinancials } from './financials/store.js';
import { listRecords } from './records.js';

const TOP_HOLDERS = 50;
const LONGEST_EVENT = 14 * DAY;

export const byId = {
  type: 'object',
  properties: { id: { type: 'string', maxLength: 100, pattern: '^[^\\u0000]+$' } },
};

export async function readCompany(db, id) {
  const row = await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound("We couldn't find that company.");
  const { details, ...company } = row;
  return { ...JSON.parse(details), ...company };
}

/** Each holder's newest stake. One reported as zero has sold out. */
function topHolders(stakes) {
  const newest = new Map();
  for (const stake of stakes) {
    if (stake.asOf > (newest.get(stake.holderName)?.asOf ?? ''))
      newest.set(stake.holderName, stake);
  }
  return stakes
    .filter((stake) => newest.get(stake.holderName) === stake && Number(stake.pctHeld) > 0)
    .slice(0, TOP_HOLDERS);
}

export function companyRoutes(app, { store, clock }, { listingsOf, fundamentals, prepare }) {
  const route = (path, summary, answer, schema) =>
    app.get(
      `/companies/:id${path}`,
      { schema: { summary, tags: ['Companies'], params: byId, ...schema } },
      async (request) => {
        const company = await readCompany(store.db, request.params.id);
        await prepare(company.id);
        return answer(company, request);
      },
    );
  const list = (section, { id }, options) => listRecords(store.db, section, id, options);

  route('', 'A company, its instruments and headline figures', async (company) => ({
    ...company,
    instruments: await listingsOf(company.id),
    fundamentals: await fundamentals(company.id),
  }));

  route(
    '/financials',
    'Reported figures by period, newest first',
    ({ id }, { query }) => readFinancials(store.db, id, query.period),
    {
      querystring: {
        type: 'object',
        properties: { period: { enum: ['annual', 'quarterly'], default: 'annual' } },
      },
    },
  );

  route('/holders', 'Top holders, largest first', async (company) => ({
    holders: topHolders(await list('holders', company, { limit: 100_000 })),
  }));

  route('/deals', 'Deals, newest first', async (company) => ({
    deals: await list('deals', company),
  }));

  route('/filings', 'Filings, newest first', async (company) => ({
    filings: await list('filings', company),
  }));

  route('/events', 'Coming events, soonest first', async (company) => {
    const events = await list('events', company, { from: toUtcDay(clock.now() - LONGEST_EVENT) });
    // A day of grace, as an all-day event is still running in the west after UTC midnight.
    return { events: events.filter((event) => eventSpan(event).to > clock.now() - DAY) };
  });

  route(
    '/reports',
    'Research, newest first; a locked report has no address',
    async (company, { user }) => ({
      reports: (await list('reports', company)).map((report) => {
        const locked = !hasEntitlement(user, report.entitlement);
        return { ...report, locked, url: locked ? null : `/reports/${report.id}` };
      }),
    }),
  );
}
