const readList = (text = '') => text.split(/[\s,]+/).filter(Boolean);

function readRateLimit(text = '6000') {
  if (!/^[1-9]\d*$/.test(text)) throw new Error('FMD_RATE_LIMIT must be a whole number above 0.');
  return Number(text);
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
    trustedProxies: readList(env.FMD_TRUSTED_PROXIES),
    allowedOrigins: readList(env.FMD_ALLOWED_ORIGINS),
    rateLimit: readRateLimit(env.FMD_RATE_LIMIT),
    metricsToken: env.FMD_METRICS_TOKEN,
    logLevel: env.FMD_LOG_LEVEL ?? 'info',
    ...options,
  };
}
