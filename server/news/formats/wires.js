import { DomUtils, parseDocument } from 'htmlparser2';
import { localName } from './xml.js';

const WITHDRAWN = /(cancell?ed|withheld)$/;
const NOT_TEXT = /(picture|graphic|audio|video)$/;

const says = (pattern, value) => typeof value === 'string' && pattern.test(value);
const skipUnlessText = (kind) => says(NOT_TEXT, kind) && 'It is not a text story.';
const onVenue = (venue, symbol) => (symbol && venue ? `${venue}:${symbol}` : symbol);

/** The elements named `name` below `node`, but not those inside one another. */
const all = (name, node) =>
  (node?.children ?? [])
    .filter(({ attribs }) => attribs)
    .flatMap((child) => (localName(child.name) === name ? child : all(name, child)));
const one = (name, node) =>
  node && DomUtils.findOne((element) => localName(element.name) === name, node.children);
const textOf = (node) => (node ? DomUtils.textContent(node).trim() : undefined);

function fromNewsItem(item) {
  const meta = one('contentMeta', item);
  const markup = one('inlineXML', item);
  const created = textOf(one('versionCreated', item));
  const subjects = all('subject', meta);
  return {
    id: item.attribs.guid,
    version: item.attribs.version,
    headline: textOf(one('headline', meta) ?? one('title', one('itemMeta', item))),
    body: textOf(markup)
      ? DomUtils.getInnerHTML(markup, { xmlMode: true })
      : textOf(one('inlineData', item) ?? one('description', meta)),
    published: created,
    modified: created,
    withdrawn: says(WITHDRAWN, one('pubStatus', item)?.attribs.qcode),
    embargo: textOf(one('embargoed', item)),
    skip: skipUnlessText(one('itemClass', item)?.attribs.qcode),
    rics: [
      ...all('hasInstrument', item).map(({ attribs }) =>
        onVenue(localName(attribs.market ?? ''), attribs.symbol),
      ),
      ...subjects.map(({ attribs }) => /^(?:R|RIC):(.+)/.exec(attribs.qcode ?? '')?.[1]),
    ],
    topics: subjects.map((subject) => textOf(one('name', subject))),
  };
}

export const readNewsMl = (xml) =>
  all('newsItem', parseDocument(xml, { xmlMode: true })).map(fromNewsItem);

const list = (value) => (Array.isArray(value) ? value.filter(Boolean) : []);
const main = (values) =>
  (list(values).find(({ role }) => role === 'main') ?? list(values)[0])?.value;

export const isNinjs = (item) => Boolean(item?.uri);

/** One item of ninjs 1, 2 or 3. */
export function readNinjs(item) {
  if (!isNinjs(item)) return { skip: 'It has no uri.' };
  const created = item.versionCreated ?? item.versioncreated;
  const body = item.body_xhtml ?? item.body_html ?? item.body_text ?? main(item.bodies);
  return {
    id: item.uri,
    version: item.version,
    headline: item.headline ?? main(item.headlines) ?? item.title,
    body: body ?? item.description_html ?? item.description_text ?? main(item.descriptions),
    url: item.uri,
    published: created ?? item.firstCreated ?? item.firstcreated,
    modified: created,
    withdrawn: says(WITHDRAWN, item.pubStatus ?? item.pubstatus),
    embargo: (item.embargoedUntil ?? item.embargoed) || undefined,
    skip: skipUnlessText(item.type),
    rics: list(item.organisations ?? item.organisation)
      .flatMap(({ symbols }) => list(symbols))
      .map(({ symbol, ticker, exchange }) => onVenue(exchange, symbol ?? ticker)),
    topics: list(item.subjects ?? item.subject).map(({ name }) => name),
  };
}
