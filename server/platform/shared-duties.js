import { SECOND } from '@fmd/core/time.js';
import pg from 'pg';

const DUTY_LOCK = 2;

/**
 * Duties, as in duties.js, among servers that share PostgreSQL. The server whose connection has
 * the advisory lock holds them all, and the others try for the lock every second.
 */
export function createSharedDuties(url, log) {
  const duties = [];
  let connection = null;
  let leading = false;
  let turn = Promise.resolve();
  let timer;
  let stopped = false;

  async function connect() {
    connection = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: 3 * SECOND,
      query_timeout: 3 * SECOND,
    });
    // The next check finds the connection broken.
    connection.on('error', () => {});
    await connection.connect();
    // A frozen or cut-off server loses the lock, though its connection never closes.
    await connection.query("set idle_session_timeout = '15s'");
  }

  async function resign() {
    leading = false;
    for (const duty of duties.toReversed()) {
      const { name, end } = duty;
      duty.end = null;
      try {
        await end?.();
      } catch (error) {
        log.error({ err: error, duty: name }, 'A duty did not end cleanly');
      }
    }
    await connection?.query('select pg_advisory_unlock_all()').catch(() => {});
    await connection?.end();
    connection = null;
  }

  async function check() {
    try {
      if (!connection) await connect();
      const { rows } = await connection.query(
        leading ? 'select true as held' : `select pg_try_advisory_lock(${DUTY_LOCK}) as held`,
      );
      if (!rows[0].held) return;
      if (!leading) log.info('This server takes the duties');
      leading = true;
      for (const duty of duties) duty.end ??= await duty.begin();
    } catch (error) {
      log.warn({ err: error }, 'This server cannot hold the duties');
      await resign();
    }
  }

  function checkInTurn() {
    turn = turn.then(async () => {
      if (stopped) return;
      clearTimeout(timer);
      await check();
      timer = setTimeout(checkInTurn, SECOND);
    });
    return turn;
  }

  return {
    hold(name, begin) {
      duties.push({ name, begin, end: null });
      return checkInTurn();
    },
    async stop() {
      stopped = true;
      await turn;
      clearTimeout(timer);
      await resign();
    },
  };
}
