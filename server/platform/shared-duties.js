import { SECOND } from '@fmd/core/time.js';
import pg from 'pg';
import { SILENCE_MS } from './database/postgres.js';

const DUTY_LOCKS = 2;
const CHECK_MS = SECOND;
// An owner that hears nothing gives up well before PostgreSQL gives its locks away.
const ANSWER_MS = SILENCE_MS - 5 * SECOND;

const TAKE = `select name from unnest($1::text[]) name
  where pg_try_advisory_lock(${DUTY_LOCKS}, hashtext(name))`;
const RELEASE = `select pg_advisory_unlock(${DUTY_LOCKS}, hashtext($1))`;

/**
 * Duties, as in duties.js, among servers that share PostgreSQL. Each has an advisory lock, which
 * the servers without it try for every second.
 */
export function createSharedDuties(url, log) {
  const duties = [];
  let connection = null;
  let checking = Promise.resolve();
  let timer;
  let stopped = false;

  // Checks never wait for these turns: a slow beginning must not let the connection fall silent.
  const inTurn = (duty, step) => (duty.turn = duty.turn.then(step));

  function take(duty) {
    const holder = connection;
    duty.holder = holder;
    inTurn(duty, async () => {
      if (duty.holder !== holder) return;
      try {
        duty.end = await duty.begin();
        log.info({ duty: duty.name }, 'This server takes a duty');
      } catch (error) {
        log.error({ err: error, duty: duty.name }, 'A duty could not begin');
        await holder.query(RELEASE, [duty.name]).catch(() => {});
        if (duty.holder === holder) duty.holder = null;
      }
    });
  }

  function giveUp(duty) {
    duty.holder = null;
    return inTurn(duty, async () => {
      const { name, end } = duty;
      duty.end = null;
      try {
        await end?.();
      } catch (error) {
        log.error({ err: error, duty: name }, 'A duty did not end cleanly');
      }
    });
  }

  function lose(lost, error) {
    if (connection !== lost) return;
    log.warn({ err: error }, 'This server cannot hold duties');
    connection = null;
    duties.forEach(giveUp);
    lost.end();
  }

  async function check() {
    const fresh = !connection;
    const client = (connection ??= new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: ANSWER_MS,
      query_timeout: ANSWER_MS,
    }));
    try {
      if (fresh) {
        await client.on('error', (error) => lose(client, error)).connect();
        await client.query(`set idle_session_timeout = ${SILENCE_MS}`);
      }
      const wanted = duties.filter(({ holder }) => !holder);
      const { rows } = await client.query(TAKE, [wanted.map(({ name }) => name)]);
      if (connection !== client) return;
      for (const { name } of rows) take(wanted.find((duty) => duty.name === name));
    } catch (error) {
      lose(client, error);
    }
  }

  function checkSoon() {
    checking = checking.then(async () => {
      clearTimeout(timer);
      if (stopped) return;
      await check();
      timer = setTimeout(checkSoon, CHECK_MS);
    });
    return checking;
  }

  return {
    async hold(name, begin) {
      const duty = { name, begin, holder: null, end: null, turn: Promise.resolve() };
      duties.push(duty);
      await checkSoon();
      await duty.turn;
    },
    held: () => Object.fromEntries(duties.map(({ name, end }) => [name, Boolean(end)])),
    async stop() {
      stopped = true;
      await checkSoon();
      for (const duty of duties.toReversed()) await giveUp(duty);
      const client = connection;
      connection = null;
      // Released before the close, which PostgreSQL notices only a moment later.
      await client?.query('select pg_advisory_unlock_all()').catch(() => {});
      await client?.end();
    },
  };
}
