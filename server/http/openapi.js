import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { accessOf } from './access.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const RESPONSES = {
  '2XX': { description: 'Done. Decimals are strings, and instants are ISO 8601 in UTC.' },
  default: {
    description: 'Refused or failed. A 429 has a Retry-After header.',
    type: 'object',
    required: ['reason', 'message'],
    properties: { reason: { type: 'string' }, message: { type: 'string' } },
  },
};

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
      const security = access === 'open' ? [] : [{ [access]: [] }];
      const tags = schema?.tags?.map((tag) => tag[0].toUpperCase() + tag.slice(1));
      return { url, schema: { response: RESPONSES, ...schema, tags, security } };
    },
  });
  app.get('/openapi.json', { config: { access: 'open' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
