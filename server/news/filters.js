// A filter is `{ rics, source, topic, market, sourceType }`, any of which may be absent.
// `rics` means any one of them, so an empty list passes nothing.

// No value holds a tab: a story's fields are single lines, and routes refuse control characters.
const tag = (subject, topic = '', market = '', sourceType = '') =>
  `${subject}\t${topic}\t${market}\t${sourceType}`;

/**
 * A stored story's entries in `storyTags`. With one for each combination of filters, a page is read
 * straight off the index however rare the combination is.
 */
export function tagsOf(row) {
  if (row.withdrawn) return [];
  const subjects = ['', `s${row.source}`, ...JSON.parse(row.rics).map((ric) => `r${ric}`)];
  const topics = ['', ...JSON.parse(row.topics)];
  return subjects.flatMap((subject) =>
    topics.flatMap((topic) => [
      tag(subject, topic),
      tag(subject, topic, row.market),
      tag(subject, topic, '', row.sourceType),
      tag(subject, topic, row.market, row.sourceType),
    ]),
  );
}

/** The entries to read for a filter. Beside `rics`, the source is left for `passes` to check. */
export function tagsFor({ rics, source, topic, market, sourceType }) {
  const subjects = rics?.map((ric) => `r${ric}`) ?? [source ? `s${source}` : ''];
  return subjects.map((subject) => tag(subject, topic, market, sourceType));
}

export function passes(row, { rics, topic, ...columns }) {
  return (
    !row.withdrawn &&
    Object.entries(columns).every(([name, value]) => !value || row[name] === value) &&
    (!topic || JSON.parse(row.topics).includes(topic)) &&
    (!rics || JSON.parse(row.rics).some((ric) => rics.includes(ric)))
  );
}
