import { format } from 'date-fns';
import { useStoryPreview } from '../../hooks/useAlerts';
import { Panel, RuledRow } from '../primitives';

function previewRows({ data, isError, isPaused }) {
  if (isError || isPaused)
    return [{ label: 'No preview just now', note: 'It needs a connection.' }];
  if (!data) return [{ label: 'Searching recent stories…' }];
  if (data.matched === 0) {
    const note = 'A story must match every field that you fill, by any one of its values.';
    return [{ label: 'Nothing recent matches', note }];
  }
  return data.stories.map(({ headline, source, published }) => ({
    label: headline,
    note: `${source} · ${format(Date.parse(published), 'd MMM HH:mm')}`,
  }));
}

/** The recent stories that a news rule would have matched. */
export function StoryPreview({ rule }) {
  const query = useStoryPreview(rule);
  if (!query) return null;
  const { matched, searched } = (!query.isError && !query.isPaused && query.data) || {};
  const rows = previewRows(query);
  return (
    <Panel title={matched ? `Matches ${matched} of the last ${searched} stories` : 'Preview'}>
      {rows.map((row, index) => (
        <RuledRow key={index} {...row} last={index === rows.length - 1} />
      ))}
    </Panel>
  );
}
