import { startServer } from '../../testing/server.js';

export const BODY = 'The lender set aside less for bad loans than a year before. '.repeat(4).trim();

export const headlines = (stories) => stories.map(({ headline }) => headline);

/** A server with a wire and a reader. A story's id is its headline unless it has its own. */
export async function openNewsroom(t) {
  const server = await startServer(t);
  const [feed, session] = [await server.feed(), await server.signIn()];
  const page = async (query = '', reader = session) => (await reader.get(`/news?${query}`)).body;
  return {
    server,
    feed,
    session,
    page,
    list: async (query) => headlines((await page(query)).stories),
    search: async (q, reader = session) =>
      (await reader.get(`/search?${new URLSearchParams({ q })}`)).body.news,
    async send(...stories) {
      const whole = stories.map((story) => ({ id: story.headline, source: 'Wire', ...story }));
      return (await feed.post('/ingest/news', { stories: whole })).body;
    },
  };
}
