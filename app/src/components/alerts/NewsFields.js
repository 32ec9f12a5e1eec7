import { TOPIC_LABELS, TOPICS } from '@fmd/core/news.js';
import { useState } from 'react';
import { useCompanyName, useStoryPreview } from '../../hooks/useAlerts';
import { showToast } from '../../store/toasts';
import { Field, Panel, RuledRow } from '../primitives';
import { Capsules } from './Capsules';
import { InstrumentChoice, WatchlistChoice } from './SubjectChoices';

const TOPIC_OPTIONS = TOPICS.map((value) => ({ value, label: TOPIC_LABELS[value] }));

const toKeywords = (text) => text.split(',').flatMap((keyword) => keyword.trim() || []);

function StoryPreview({ rule }) {
  const preview = useStoryPreview(rule);
  if (!preview) return null;
  const { stories, matched, searched } = preview;
  return (
    <Panel title={`Matches ${matched} of the last ${searched} stories`}>
      {stories.map((story, index) => (
        <RuledRow
          key={story.id}
          label={story.headline}
          note={story.source}
          last={index === stories.length - 1}
        />
      ))}
    </Panel>
  );
}

export function NewsFields({ rule, errors, change }) {
  const [typed, setTyped] = useState(rule.keywords.join(', '));
  const companyName = useCompanyName(rule.companyId);
  const keywordError = errors.keywords?.message ?? errors.keywords?.find?.(Boolean).message;

  function type(text) {
    setTyped(text);
    change({ keywords: toKeywords(text) });
  }
  function pickCompany({ companyId, ric }) {
    if (companyId) change({ companyId });
    else showToast(`${ric} belongs to no company.`);
  }
  return (
    <>
      <Field
        label="Keywords"
        placeholder="takeover, profit warning"
        autoCapitalize="none"
        value={typed}
        onChangeText={type}
        error={keywordError}
      />
      <InstrumentChoice
        label="Company"
        value={rule.companyId && (companyName ?? rule.companyId)}
        onPick={pickCompany}
        onClear={() => change({ companyId: null })}
      />
      <Capsules
        label="Topics"
        options={TOPIC_OPTIONS}
        value={rule.topics}
        onChange={(topics) => change({ topics })}
      />
      <WatchlistChoice
        label="Only about a watchlist"
        value={rule.watchlistId}
        onChange={(watchlistId) => change({ watchlistId })}
      />
      <StoryPreview rule={rule} />
    </>
  );
}
