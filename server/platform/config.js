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
    logLevel: env.FMD_LOG_LEVEL ?? 'info',
    ...options,
  };
}
