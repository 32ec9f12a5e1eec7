import { isIP } from 'node:net';

const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];

const readList = (text = '') => text.split(/[\s,]+/).filter(Boolean);

function readRateLimit(text = '6000') {
  if (!/^[1-9]\d*$/.test(text)) throw new Error('FMD_RATE_LIMIT must be a whole number above 0.');
  return Number(text);
}

function readLogLevel(text = 'info') {
  if (LOG_LEVELS.includes(text)) return text;
  throw new Error(`FMD_LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
}

function readProxies(text) {
  const proxies = readList(text);
  if (proxies.every((proxy) => isIP(proxy.split('/')[0]))) return proxies;
  throw new Error('FMD_TRUSTED_PROXIES must be addresses or CIDR ranges, separated by commas.');
}

/** The server's settings, from the environment and then from `options` such as CLI flags. */
export function readConfig(env, options = {}) {
  return {
    dataDir: null,
    demo: false,
    databaseUrl: env.DATABASE_URL,
    natsUrl: env.NATS_URL,
    smtpUrl: env.FMD_SMTP_URL,
    mailFrom: env.FMD_MAIL_FROM,
    publicUrl: env.FMD_PUBLIC_URL,
    trustedProxies: readProxies(env.FMD_TRUSTED_PROXIES),
    allowedOrigins: readList(env.FMD_ALLOWED_ORIGINS),
    rateLimit: readRateLimit(env.FMD_RATE_LIMIT),
    metricsToken: env.FMD_METRICS_TOKEN,
    logLevel: readLogLevel(env.FMD_LOG_LEVEL),
    ...options,
  };
}
