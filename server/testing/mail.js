import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback; pass its `url` as `smtpUrl`. `received` holds the parsed mails,
 * `next()` waits for the next unread one, and `refuse(...codes)` turns away that many recipients.
 * A refusal may also be `[code, words]`.
 */
export async function startMailServer(t) {
  const received = [];
  const refusals = [];
  const pauses = [];
  const arrivals = new EventEmitter();
  let read = 0;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, done) {
      const [responseCode, words = 'Refused'] = [refusals.shift()].flat();
      done(responseCode && Object.assign(new Error(words), { responseCode }));
    },
    async onData(stream, _session, done) {
      // A sender that is killed mid-mail has delivered nothing.
      const mail = await simpleParser(stream).catch(done);
      if (!mail) return;
      received.push(mail);
      await pauses.shift()?.();
      done();
      arrivals.emit('mail');
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A killed sender resets its connection.
  smtp.on('error', () => {});
  t.after(() => new Promise((resolve) => smtp.close(resolve)));

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    refuse: (...codes) => refusals.push(...codes),
    /** Runs `work` once the next mail has arrived, before its sender is told. */
    beforeAccepting: (work) => pauses.push(work),
    async next() {
      while (received.length <= read) await once(arrivals, 'mail');
      return received[read++];
    },
  };
}
