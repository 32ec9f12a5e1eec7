import { DomUtils, parseDocument } from 'htmlparser2';

const WITHDRAWN = /(canceled|withheld)$/;

const all = (name, node) =>
  node
    ? DomUtils.findAll((element) => element.name.replace(/^.*:/, '') === name, node.children)
    : [];
const one = (name, node) => all(name, node)[0];
const textOf = (node) => node && DomUtils.textContent(node).trim();

/** Both formats may send a story before its release time, when it must not be shown. */
const held = (embargo, now) => Date.parse(embargo) > now && `It is embargoed until ${embargo}.`;

export function readNewsMl(xml, now) {
  return all('newsItem', parseDocument(xml, { xmlMode: true })).map((item) => {
    const meta = one('contentMeta', item);
    const markup = one('inlineXML', item);
    const version = textOf(one('versionCreated', item));
    const subjects = all('subject', meta);
    return {
      id: item.attribs.guid,
      headline: textOf(one('headline', meta)),
      body: textOf(markup)
        ? DomUtils.getInnerHTML(markup, { xmlMode: true })
        : textOf(one('inlineData', item) ?? one('description', meta)),
      published: version,
      modified: version,
      withdrawn: WITHDRAWN.test(one('pubStatus', item)?.attribs.qcode),
      skip: held(textOf(one('embargoed', item)), now),
      rics: [
        ...all('hasInstrument', item).map(({ attribs }) => attribs.symbol),
        ...subjects.map(({ attribs }) => /^(?:R|RIC):(.+)/.exec(attribs.qcode ?? '')?.[1]),
      ],
      topics: subjects.map((subject) => textOf(one('name', subject))),
    };
  });
}

const list = (value) => (Array.isArray(value) ? value.filter(Boolean) : []);
const main = (values) =>
  (list(values).find(({ role }) => role === 'main') ?? list(values)[0])?.value;

/** One item of ninjs 1, 2 or 3. */
export function readNinjs(item, now) {
  const version = item.versionCreated ?? item.versioncreated;
  return {
    id: item.uri,
    headline: item.headline ?? main(item.headlines),
    body: item.body_xhtml ?? item.body_html ?? item.body_text ?? main(item.bodies),
    url: item.uri,
    published: version,
    modified: version,
    withdrawn: WITHDRAWN.test(item.pubStatus ?? item.pubstatus),
    skip: held(item.embargoedUntil ?? item.embargoed, now),
    rics: list(item.organisations ?? item.organisation)
      .flatMap(({ symbols }) => list(symbols))
      .map(({ symbol, ticker }) => symbol ?? ticker),
    topics: list(item.subjects ?? item.subject).map(({ name }) => name),
  };
}
