import { mkdirSync, mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECOND } from '@fmd/core/time.js';
import nodemailer from 'nodemailer';

const TIMEOUT = 15 * SECOND;

function smtpTransport(url) {
  const mailer = nodemailer.createTransport({
    url,
    pool: true,
    // The outbox does the retrying, and counts each try.
    maxRequeues: 0,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return { send: (_id, message) => mailer.sendMail(message), close: () => mailer.close() };
}

function folderTransport(dataDir) {
  const folder = dataDir ? join(dataDir, 'mail') : mkdtempSync(join(tmpdir(), 'fmd-mail-'));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const mailer = nodemailer.createTransport({ streamTransport: true, buffer: true });
  return {
    folder,
    async send(id, message) {
      await writeFile(join(folder, `${id}.eml`), (await mailer.sendMail(message)).message);
    },
    close: () => !dataDir && rm(folder, { recursive: true, force: true }),
  };
}

/** SMTP when it is set, a folder for the stand-in, and otherwise null. */
export function openTransport({ smtpUrl, demo, dataDir }) {
  if (smtpUrl) return smtpTransport(smtpUrl);
  return demo ? folderTransport(dataDir) : null;
}
