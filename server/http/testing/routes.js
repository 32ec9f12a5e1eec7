import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startServer } from '../../testing/server.js';
import { accessOf } from '../access.js';
import { EXAMPLES, FIELDS } from './coverage.js';

function valueFor(schema, name) {
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [valueFor(schema.items ?? {}, name)];
  if (name in FIELDS) return FIELDS[name];
  if (schema.type === 'object') return fill(schema);
  return { integer: schema.minimum ?? 1, number: 1, boolean: true }[schema.type] ?? 'x';
}

function fill({ properties = {}, required = [] } = {}) {
  const fields = Object.entries(properties).filter(
    ([name]) => required.includes(name) || name in FIELDS,
  );
  return Object.fromEntries(fields.map(([name, schema]) => [name, valueFor(schema, name)]));
}

function describe(route, method) {
  const { url, schema = {}, config } = route;
  const name = `${method} ${url}`;
  const made = { query: fill(schema.querystring), body: schema.body && fill(schema.body) };
  const { query, body, params } = { ...made, ...EXAMPLES[name] };
  const path = url.replaceAll(
    /:(\w+)/g,
    (_, key) => params?.[key] ?? valueFor(schema.params?.properties?.[key] ?? {}, key),
  );
  const call = (client) =>
    client[method.toLowerCase()](`${path}?${new URLSearchParams(query)}`, body);
  return { name, access: accessOf(route), feature: config?.feature, call };
}

/** A server, and every route that it registers, each with `call(client)` for a valid request. */
export async function startWithRoutes(t, options) {
  const routes = [];
  function collect(route) {
    const methods = [route.method].flat().filter((method) => method !== 'HEAD');
    routes.push(...methods.map((method) => describe(route, method)));
  }
  const watch = ({ fastify }) => fastify.addHook('onRoute', collect);
  subscribe('fastify.initialization', watch);
  const server = await startServer(t, options);
  unsubscribe('fastify.initialization', watch);
  return { server, routes };
}
