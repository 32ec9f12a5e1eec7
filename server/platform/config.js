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

/** A bad address would otherwise show only later, as an alert or a code that is never mailed. */
function readAddress(env, name, example) {
  const text = env[name];
  const scheme = example.slice(0, 4);
  if (!text || (new RegExp(`^${scheme}s?://`, 'i').test(text) && URL.canParse(text))) return text;
  throw new Error(`${name} must be an address such as ${example}.`);
}

function readOrigins(text) {
  return readList(text).map((origin) => {
    if (/^https?:\/\//i.test(origin) && URL.canParse(origin)) return new URL(origin).origin;
    throw new Error('FMD_ALLOWED_ORIGINS must be addresses such as http://localhost:8081.');
  });
}

/** The server's settings, from the environment and then from `options` such as CLI flags. */
export function readConfig(variables, options = {}) {
  // A line such as `FMD_PUBLIC_URL=` in a settings file means that it is not set.
  const env = Object.fromEntries(Object.entries(variables).filter(([, text]) => text));
  return {
    dataDir: null,
    demo: false,
    databaseUrl: env.DATABASE_URL,
    natsUrl: env.NATS_URL,
    smtpUrl: readAddress(env, 'FMD_SMTP_URL', 'smtps://user:password@mail.example.com'),
    mailFrom: env.FMD_MAIL_FROM,
    publicUrl: readAddress(env, 'FMD_PUBLIC_URL', 'https://markets.example.com'),
    trustedProxies: readProxies(env.FMD_TRUSTED_PROXIES),
    allowedOrigins: readOrigins(env.FMD_ALLOWED_ORIGINS),
    rateLimit: readRateLimit(env.FMD_RATE_LIMIT),
    metricsToken: env.FMD_METRICS_TOKEN,
    logLevel: readLogLevel(env.FMD_LOG_LEVEL),
    ...options,
  };
}
