import { hasEntitlement } from '@fmd/core/accounts.js';
import { eventSpan, FILING_KINDS } from '@fmd/core/companies.js';
import { notFound } from '@fmd/core/errors.js';
import { DAY, HOUR, toUtcDay } from '@fmd/core/time.js';
import { readFinancials } from './financials/store.js';
import { listRecords } from './records.js';

const TOP_HOLDERS = 50;
const LONGEST_EVENT = 31 * DAY;
// An all-day event is still running in the far west this long after UTC midnight.
const WESTERN_LAG = 12 * HOUR;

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

  route('/holders', 'Top holders, largest first', async (company) => {
    const stakes = await list('holders', company, { limit: TOP_HOLDERS });
    return { holders: stakes.filter(({ pctHeld }) => Number(pctHeld) > 0) };
  });

  route('/deals', 'Deals, newest first', async (company) => ({
    deals: await list('deals', company),
  }));

  route(
    '/filings',
    'Filings, newest first',
    async (company, { query: { kind } }) => ({ filings: await list('filings', company, { kind }) }),
    { querystring: { type: 'object', properties: { kind: { enum: Object.keys(FILING_KINDS) } } } },
  );

  route('/events', 'Coming events, soonest first', async (company) => {
    const events = await list('events', company, { from: toUtcDay(clock.now() - LONGEST_EVENT) });
    const endOf = (event) => eventSpan(event).to + (event.allDay ? WESTERN_LAG : 0);
    return { events: events.filter((event) => endOf(event) > clock.now()) };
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
