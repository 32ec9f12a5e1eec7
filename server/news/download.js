import { lookup } from 'node:dns';
import { invalid } from '@fmd/core/errors.js';
import ipaddr from 'ipaddr.js';
import { Agent, fetch } from 'undici';

const MAX_REDIRECTS = 5;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);
const HEADERS = {
  'user-agent': 'fmd (news feed reader)',
  accept: 'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8',
};

const isPublic = (address) => ipaddr.process(address).range() === 'unicast';
const notPublic = (host) => invalid(`It redirects to ${host}, which is not a public address.`);

// Checked as the socket connects, so that a name cannot change its address after the check.
const publicOnly = new Agent({
  connect: {
    autoSelectFamily: true,
    lookup: (host, options, done) =>
      lookup(host, { ...options, all: true }, (error, found) =>
        error || found.every(({ address }) => isPublic(address))
          ? done(error, found)
          : done(notPublic(host)),
      ),
  },
});

function nextAddress(from, location) {
  if (!URL.canParse(location, from)) throw invalid('It redirects to an unreadable address.');
  const url = new URL(location, from);
  if (url.protocol !== 'https:' && url.protocol !== from.protocol) {
    throw invalid(`It redirects from ${from.protocol} to ${url.protocol}, which is not followed.`);
  }
  return url;
}

function signInTo({ username, password }) {
  const pair = [username, password].map(decodeURIComponent).join(':');
  return username ? { authorization: `Basic ${Buffer.from(pair).toString('base64')}` } : {};
}

/**
 * Fetches a listed feed, following a few redirects. The listed host may be private, and it alone is
 * sent the address's password. Any other must be public, so a source cannot reach into the network.
 */
export async function fetchFeed(address, { headers, signal }) {
  const listed = new URL(address);
  let url = listed;
  for (let hop = 0; hop <= MAX_REDIRECTS; hop += 1) {
    const isListed = url.host === listed.host;
    const host = url.hostname.replace(/^\[|\]$/g, '');
    if (!isListed && ipaddr.isValid(host) && !isPublic(host)) throw notPublic(url.host);

    const response = await fetch(url.origin + url.pathname + url.search, {
      signal,
      redirect: 'manual',
      headers: { ...HEADERS, ...headers, ...(isListed && signInTo(listed)) },
      ...(!isListed && { dispatcher: publicOnly }),
    });
    const location = REDIRECTS.has(response.status) && response.headers.get('location');
    if (!location) return response;
    await response.body?.cancel();
    url = nextAddress(url, location);
  }
  throw invalid(`It redirects more than ${MAX_REDIRECTS} times.`);
}
