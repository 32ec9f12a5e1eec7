import { createAccounts } from './accounts/index.js';
import { createAlerts } from './alerts/index.js';
import { createCompanies } from './companies/index.js';
import { createHistory } from './history/index.js';
import { createHttp } from './http/index.js';
import { createMail } from './mail/index.js';
import { createMarket } from './market/index.js';
import { createNews } from './news/index.js';
import { createSearch } from './search/index.js';
import { createStream } from './stream/index.js';
import { createSync } from './sync/index.js';

/**
 * Wires the subjects together on an open platform. A subject may have `routes(app)`, `start()` and
 * `stop()`; each starts after those it is given, and stops before them.
 */
export async function buildServer(platform) {
  const mail = await createMail(platform);
  const accounts = await createAccounts(platform, { mail });
  const market = await createMarket(platform);
  const companies = await createCompanies(platform, { accounts, market, mail });
  const history = await createHistory(platform, { market, companies });
  const sync = await createSync(platform, { market });
  const news = await createNews(platform, { market, sync });
  const search = await createSearch(platform, { market, news });
  const alerts = await createAlerts(platform, { accounts, market, news, sync, mail });
  const stream = await createStream(platform, { accounts, market });

  const subjects = {
    mail,
    accounts,
    market,
    companies,
    history,
    sync,
    news,
    search,
    alerts,
    stream,
  };
  const app = await createHttp(platform, subjects);

  return {
    ...platform,
    ...subjects,
    app,
    async start() {
      for (const subject of Object.values(subjects)) await subject.start?.();
      platform.bus.start();
      await app.ready();
    },
    async stop() {
      await app.close();
      // One that cannot save, as on a full disk, must not keep the others from stopping.
      const failures = [];
      for (const part of [platform.duties, platform.bus, ...Object.values(subjects).reverse()]) {
        try {
          await part.stop?.();
        } catch (error) {
          failures.push(error);
        }
      }
      await platform.close();
      if (failures.length > 0) throw failures[0];
    },
  };
}
