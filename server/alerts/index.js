import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { invalid } from '@fmd/core/errors.js';
import { TOPICS } from '@fmd/core/news.js';
import { toInstant } from '@fmd/core/time.js';
import { followActions } from './actions.js';
import { deviceRoutes } from './device-routes.js';
import { startEngine, storiesJudgedTo } from './engine.js';
import { createRecorder } from './fires.js';
import { keepHistory } from './history.js';
import { noteRenamed } from './renamed-stories.js';
import { alertRoutes } from './routes.js';
import { readStates, trackRule } from './states.js';

export function createAlerts(platform, { market, news, sync, mail }) {
  const record = createRecorder(platform, { sync, mail });
  const lagListeners = [];
  const reportLag = (ms) => lagListeners.forEach((listener) => listener(ms));
  const deps = { market, news, sync, mail, record, reportLag };
  let engine = null;

  /** A rule that could never fire is refused. One whose subject has gone can still be switched off. */
  async function check(trx, { owner, fields }) {
    const { enabled, ric, watchlistId, companyId, topics } = fields;
    if (!enabled) return;
    if (ric && !market.instruments.get(ric)) throw invalid(`There is no instrument ${ric}.`);
    if (watchlistId && !(await sync.get('watchlists', owner, watchlistId, trx))) {
      throw invalid('That watchlist no longer exists.');
    }
    if (companyId && market.instruments.ofCompany(companyId).length === 0) {
      throw invalid('That company has no instruments for stories to mention.');
    }
    const unknown = topics.find((topic) => !TOPICS.includes(topic));
    if (unknown) throw invalid(`“${unknown}” is not a topic. Use ${TOPICS.join(', ')}.`);
  }

  sync.register({
    ...ALERT_RULES,
    check,
    onWrite: (trx, _announce, write) => trackRule(trx, write),
    async decorate(db, owner, rules) {
      const states = await readStates(db, owner);
      return rules.map((rule) => ({
        ...rule,
        lastFiredAt: toInstant(states.get(rule.id)?.lastFiredAt),
      }));
    },
  });
  followActions(platform, deps);
  news.onRenamed(async (trx, stories) =>
    noteRenamed(trx, stories, { judgedTo: await storiesJudgedTo(trx), now: platform.clock.now() }),
  );

  return {
    /** Resolves once every event so far has been judged and its fires committed. */
    async settle() {
      await platform.bus.settle();
      await engine?.settle();
    },
    /** `listener(ms)` hears how long after its price or story each fire was committed. */
    onFired: (listener) => void lagListeners.push(listener),
    /** How many rules have a change that is not committed yet. */
    backlog: () => engine?.backlog() ?? 0,
    routes(app) {
      alertRoutes(app, platform, deps);
      deviceRoutes(app, platform, deps);
    },
    start: () =>
      platform.duties.hold('alerts', async () => {
        engine = await startEngine(platform, deps);
        const stopKeeping = keepHistory(platform);
        return () => {
          const stopping = engine;
          engine = null;
          stopKeeping();
          return stopping.stop();
        };
      }),
  };
}
