import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { notFound } from '@fmd/core/errors.js';

const PAGE = fileURLToPath(new URL('viewer/', import.meta.url));
const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

const PAGE_FILE = /^(index\.html|viewer\.(js|css)|zoom\.js)$/;
// The engine, and what it fetches on demand: character maps, fonts, colour profiles and decoders.
const PDFJS_FILE =
  /^pdfjs\/((?:legacy\/(?:build|web|web\/images)|cmaps|standard_fonts|iccs|wasm)\/\w[\w.-]*)$/;

const POLICY =
  "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; " +
  "img-src 'self' blob: data:; font-src 'self' blob: data:; object-src 'none'; frame-ancestors 'self'";

/** The page that draws a report. It holds no research, so it is open. */
export function viewerRoutes(app) {
  const route = { config: { access: 'open' }, schema: { hide: true } };
  app.get('/report-viewer/*', route, ({ params: { '*': path } }, reply) => {
    const [, packaged] = PDFJS_FILE.exec(path) ?? [];
    if (!packaged && !PAGE_FILE.test(path)) throw notFound('The viewer has no such file.');
    reply.header('content-security-policy', POLICY);
    return reply.sendFile(packaged ?? path, packaged ? PDFJS : PAGE);
  });
}
