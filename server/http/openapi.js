import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { accessOf } from './access.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

/** Serves /openapi.json, generated from the routes registered after this call. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Financial Market Data', version },
      components: {
        securitySchemes: {
          session: bearer('The access token of any signed-in user'),
          subscriber: bearer('The access token of a user with an active subscription'),
          feed: bearer('A feed key'),
        },
      },
    },
    transform({ schema, url, route }) {
      const access = accessOf(route);
      return { url, schema: { ...schema, security: access === 'open' ? [] : [{ [access]: [] }] } };
    },
  });
  app.get('/openapi.json', { config: { access: 'open' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
