import { parseFeed } from 'feedsmith';

const TICKER_DOMAIN = /ticker|symbol|stock/i;

const summaryOf = ({ media }) => (media?.description ?? media?.groups?.[0]?.description)?.value;

function fromRss(item) {
  const categories = item.categories ?? [];
  const isTicker = ({ domain }) => TICKER_DOMAIN.test(domain ?? '');
  const guid = item.guid?.value;
  return {
    id: guid ?? item.rdf?.about,
    headline: item.title ?? item.dc?.titles?.[0],
    body: item.content?.encoded ?? item.description ?? summaryOf(item),
    url: item.link ?? (item.guid?.isPermaLink !== false && /^http/.test(guid) ? guid : undefined),
    published: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.published ?? item.atom?.updated,
    modified: item.atom?.updated,
    rics: categories.filter(isTicker).map(({ name }) => name),
    topics: [...categories.map(({ name }) => name), ...(item.dc?.subjects ?? [])],
  };
}

const fromAtom = (entry) => ({
  id: entry.id,
  headline: entry.title?.value,
  body: entry.content?.value ?? entry.summary?.value ?? summaryOf(entry),
  url: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
  published: entry.published ?? entry.updated,
  modified: entry.updated,
  topics: entry.categories?.map(({ term, label }) => label ?? term),
});

const fromJsonFeed = (item) => ({
  id: item.id,
  headline: item.title,
  body: item.content_html ?? item.content_text ?? item.summary,
  url: item.url ?? item.external_url,
  published: item.date_published ?? item.date_modified,
  modified: item.date_modified,
  topics: item.tags,
});

const READERS = { rss: fromRss, rdf: fromRss, atom: fromAtom, json: fromJsonFeed };

/** The parser drops the items that an RSS 1 channel's list leaves out, so the list is cut. */
function withoutItemList(xml) {
  const start = xml.indexOf('<items>');
  const end = xml.indexOf('</items>', start);
  return start < 0 || end < 0 ? xml : xml.slice(0, start) + xml.slice(end + '</items>'.length);
}

/** An item with no id is known by its link, unless that is a page that other stories share. */
function withIds(items) {
  const headlines = new Map();
  for (const { url, headline } of items) {
    headlines.set(url, (headlines.get(url) ?? new Set()).add(headline));
  }
  return items.map((item) => {
    const { id, url, published, headline } = item;
    const isOwnLink = url && headlines.get(url).size === 1 && !/^\w+:\/\/[^/]*\/?$/.test(url);
    return { ...item, id: id ?? (isOwnLink ? url : `${published} ${headline}`) };
  });
}

/** The items of RSS 1 or 2, Atom or JSON Feed. Relative links start from `base`. */
export function readSyndication(document, { base, isRdf }) {
  const { format, feed } = parseFeed(isRdf ? withoutItemList(document) : document);
  return withIds((feed.items ?? feed.entries ?? []).map(READERS[format])).map((item) => ({
    ...item,
    url: item.url && URL.canParse(item.url, base) ? new URL(item.url, base).href : undefined,
  }));
}
