import { Refusal } from '@fmd/core/errors.js';
import { MINUTE } from '@fmd/core/time.js';
import { requireEntitlement, requireSubscription } from '../../accounts/entitlements.js';
import { getRecord } from '../records.js';
import { byId } from '../routes.js';
import { readReportFile } from './store.js';

const LINK_LIFE = 5 * MINUTE;
const tags = ['Research'];

/** A web view cannot send a bearer token, so it gets a ticket for one report that soon expires. */
export function reportRoutes(app, { store, clock }, accounts) {
  async function ticketFor({ params, user, sessionId }) {
    const report = await getRecord(store.db, 'reports', params.id);
    requireEntitlement(user, report.entitlement);
    const content = { id: report.id, sessionId, expires: clock.now() + LINK_LIFE };
    return { report, ticket: accounts.signer.sign('report', content) };
  }

  app.get(
    '/reports/:id',
    {
      schema: { summary: 'A report with a short-lived address to read it at', tags, params: byId },
    },
    async (request) => {
      const { report, ticket } = await ticketFor(request);
      return { ...report, viewUrl: `/report-viewer/index.html#${ticket}` };
    },
  );

  app.get(
    '/reports/:id/share',
    {
      config: { feature: 'research_share' },
      schema: { summary: "A short-lived address of a report's PDF", tags, params: byId },
    },
    async (request) => ({ url: `/report-viewer/pdf?ticket=${(await ticketFor(request)).ticket}` }),
  );

  app.get(
    '/report-viewer/pdf',
    {
      config: { access: 'open' },
      compress: false,
      schema: {
        summary: 'The PDF that a ticket names',
        tags,
        querystring: { type: 'object', properties: { ticket: { type: 'string' } } },
      },
    },
    async (request, reply) => {
      const ticket = accounts.signer.verify('report', request.query.ticket);
      const user =
        ticket?.expires > clock.now() && (await accounts.userOfSession(ticket.sessionId));
      if (!user) throw new Refusal(401, 'ticket', 'This link has expired. Open the report again.');
      requireSubscription(user);
      requireEntitlement(user, 'research');
      reply.type('application/pdf').header('cache-control', 'no-store');
      return readReportFile(store.db, ticket.id);
    },
  );
}
