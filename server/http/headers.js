import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

const SELF = "'self'";

/** Security headers, and cross-origin access for `allowedOrigins` alone. */
export async function secureHeaders(app, { allowedOrigins }) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults would upgrade requests to https, which breaks a server on plain http.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF, 'blob:', 'data:'],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        workerSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        frameAncestors: [SELF, ...allowedOrigins],
      },
    },
    // The single sign-on popup hands its code back through window.opener.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  if (allowedOrigins.length === 0) return;
  await app.register(cors, {
    origin: allowedOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
}
