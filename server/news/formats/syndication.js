import { parseFeed } from 'feedsmith';

const TICKER_DOMAIN = /ticker|symbol|stock/i;

function fromRss(item) {
  const categories = item.categories ?? [];
  const isTicker = ({ domain }) => TICKER_DOMAIN.test(domain ?? '');
  return {
    id: item.guid?.value ?? item.rdf?.about ?? item.link,
    headline: item.title,
    body: item.content?.encoded ?? item.description,
    url: item.link,
    published: item.pubDate ?? item.dc?.dates?.[0],
    rics: categories.filter(isTicker).map(({ name }) => name?.replace(/^\w+: ?/, '')),
    topics: [...categories.map(({ name }) => name), ...(item.dc?.subjects ?? [])],
  };
}

function fromAtom(entry) {
  const url = entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
  return {
    id: entry.id ?? url,
    headline: entry.title?.value,
    body: entry.content?.value ?? entry.summary?.value,
    url,
    published: entry.published ?? entry.updated,
    modified: entry.updated,
    topics: entry.categories?.map(({ term, label }) => label ?? term),
  };
}

const fromJsonFeed = (item) => ({
  id: item.id ?? item.url,
  headline: item.title,
  body: item.content_html ?? item.content_text ?? item.summary,
  url: item.url,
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

/** The items of RSS 1 or 2, Atom or JSON Feed. */
export function readSyndication(document, isRdf) {
  const { format, feed } = parseFeed(isRdf ? withoutItemList(document) : document);
  return (feed.items ?? feed.entries ?? [])
    .map(READERS[format])
    .map((item) => ({ ...item, id: item.id ?? `${item.published} ${item.headline}` }));
}
