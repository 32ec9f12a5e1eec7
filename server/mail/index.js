import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { Refusal } from '@fmd/core/errors.js';
import { DAY, HOUR, MINUTE, SECOND } from '@fmd/core/time.js';
import { openTransport } from './transport.js';

const AT_ONCE = 5;
// How long a mail being sent is left alone, by another server too.
const CLAIM = MINUTE;
const retryDelay = (attempts) => Math.min(5 * SECOND * 2 ** (attempts - 1), 15 * MINUTE);

/**
 * The only final refusal. The operator can mend a refused login, sender or relay, which many
 * servers report only at the recipient, as 530 or with a status of 5.7.x.
 */
const isUnknownRecipient = ({ command, responseCode, response }) =>
  command === 'RCPT TO' && responseCode >= 500 && !/^(530|\d{3}[ -]5\.7\.)/.test(response);

/**
 * A durable outbox. A mail is `queued`, then `retrying`, and ends as `sent` or `failed`; each step
 * is announced as 'mail.changed'. A crash between sending and recording sends the mail again,
 * under the same Message-ID.
 */
export function createMail({ config, log, clock, store, bus, duties }) {
  const transport = openTransport(config);
  const from = config.mailFrom ?? 'Financial Market Data <fmd@localhost>';
  const announced = new WeakSet();
  // Outcomes wait here while the database refuses them, so that no mail is sent again meanwhile.
  let unrecorded = [];
  let holding = false;
  let queued = false;
  let sending = Promise.resolve();

  async function attempt({ id, content, attempts, expiresAt }) {
    const settled = (status) => ({ id, status, content: null, dueAt: null });
    if (clock.now() >= expiresAt) return settled('failed');
    try {
      await transport.send(id, { ...JSON.parse(content), from, messageId: `<${id}@fmd>` });
      return settled('sent');
    } catch (error) {
      log.warn({ mail: id, reason: error.message }, 'A mail was not accepted');
      if (isUnknownRecipient(error)) return settled('failed');
      return { id, status: 'retrying', dueAt: clock.now() + retryDelay(attempts + 1) };
    }
  }

  // What expires first goes first, so that a sign-in code never waits behind alerts.
  const readDue = (db) =>
    db
      .selectFrom('outbox')
      .selectAll()
      .where('dueAt', '<=', clock.now())
      .orderBy('expiresAt')
      .limit(AT_ONCE)
      .execute();

  /** Stores the last round's outcomes, and claims the next round's mails. */
  async function recordAndClaim(trx, announce) {
    const update = (id, change) => trx.updateTable('outbox').set(change).where('id', '=', id);
    for (const { id, ...outcome } of unrecorded) await update(id, outcome).execute();
    if (unrecorded.length > 0) {
      await announce('mail.changed', { ids: unrecorded.map(({ id }) => id) });
    }
    const due = holding ? await readDue(trx) : [];
    for (const { id, attempts } of due) {
      await update(id, { attempts: attempts + 1, dueAt: clock.now() + CLAIM }).execute();
    }
    return due;
  }

  async function sendDue() {
    queued = false;
    while (unrecorded.length > 0 || (holding && (await readDue(store.db)).length > 0)) {
      const due = await store.write(recordAndClaim);
      unrecorded = await Promise.all(due.map(attempt));
      await yieldToLoop();
    }
  }

  /** Tries every mail that is due, and resolves when done. */
  function flush() {
    if (!queued) {
      queued = true;
      sending = sending
        .then(sendDue)
        .catch((error) => log.error({ err: error }, 'The outbox could not be sent'));
    }
    return sending;
  }

  const prune = () =>
    store.write((trx) =>
      trx
        .deleteFrom('outbox')
        .where('expiresAt', '<', clock.now() - 90 * DAY)
        .execute(),
    );

  function begin() {
    holding = true;
    const stops = [
      // Not awaited, so that a slow mail server holds up no other event.
      bus.subscribe('mail.queued', () => void flush()),
      clock.every(5 * SECOND, flush),
      clock.every(HOUR, prune),
    ];
    return () => {
      holding = false;
      for (const stop of stops) stop();
      return flush();
    };
  }

  return {
    available: Boolean(transport),
    folder: transport?.folder,
    flush,

    /** Adds a mail to the caller's transaction and gives its id. It is tried until `expiresAt`. */
    async queue(trx, announce, { to, subject, text, icalEvent, expiresAt = clock.now() + DAY }) {
      if (!transport) {
        throw new Refusal(409, 'mail_unavailable', 'Email is not set up on this server.');
      }
      const id = randomUUID();
      const content = JSON.stringify({ to, subject, text, icalEvent });
      await trx
        .insertInto('outbox')
        .values({ id, content, status: 'queued', attempts: 0, dueAt: clock.now(), expiresAt })
        .execute();
      if (!announced.has(trx)) await announce('mail.queued');
      announced.add(trx);
      return id;
    },

    start: () => transport && duties.hold('mail', begin),
    stop: () => transport?.close(),
  };
}
