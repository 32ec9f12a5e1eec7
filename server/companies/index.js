import { calendarRoutes } from './calendar.js';
import { readFundamentals } from './financials/store.js';
import { reportRoutes } from './reports/routes.js';
import { viewerRoutes } from './reports/viewer-routes.js';
import { companyRoutes } from './routes.js';

export function createCompanies(platform, { accounts, mail }) {
  const { store } = platform;
  let prepare = () => {};

  const listingsOf = (companyId) =>
    store.db
      .selectFrom('instruments')
      .select(['ric', 'name', 'assetClass', 'currency', 'exchange'])
      .where('companyId', '=', companyId)
      .orderBy('ric')
      .execute();

  async function fundamentals(companyId) {
    await prepare(companyId);
    const shares = (await listingsOf(companyId)).filter(
      ({ assetClass }) => assetClass === 'equity',
    );
    return readFundamentals(store.db, companyId, shares);
  }

  return {
    fundamentals,
    /** Lets the stand-in invent a company's records just before they are read. */
    beforeRead(listener) {
      prepare = listener;
    },
    routes(app) {
      companyRoutes(app, platform, { listingsOf, fundamentals, prepare: (id) => prepare(id) });
      reportRoutes(app, platform, accounts);
      viewerRoutes(app);
      calendarRoutes(app, platform, mail);
    },
  };
}
