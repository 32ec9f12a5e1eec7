import { TOPIC_LABELS, TOPICS } from '@fmd/core/news.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useCompanyName } from '../../hooks/useAlerts';
import { Field } from '../primitives';
import { Capsules } from './Capsules';
import { StoryPreview } from './StoryPreview';
import { InstrumentChoice, WatchlistChoice } from './SubjectChoices';

const TOPIC_OPTIONS = TOPICS.map((value) => ({ value, label: TOPIC_LABELS[value] }));

const toKeywords = (text) => text.split(/[,;，、]/).flatMap((keyword) => keyword.trim() || []);

export function NewsFields({ control, rule, change }) {
  const { field, fieldState } = useController({ control, name: 'keywords' });
  const { ref } = field;
  const { error } = fieldState;
  const [typed, setTyped] = useState(rule.keywords.join(', '));
  const [companyless, setCompanyless] = useState(null);
  const companyName = useCompanyName(rule.companyId);

  function type(text) {
    setTyped(text);
    change({ keywords: toKeywords(text) });
  }
  function pickCompany({ companyId, ric }) {
    setCompanyless(companyId ? null : ric);
    if (companyId) change({ companyId });
  }
  return (
    <>
      <Field
        ref={ref}
        label="Keywords, separated by commas"
        placeholder="takeover, profit warning"
        autoCapitalize="none"
        value={typed}
        onChangeText={type}
        error={error?.message ?? error?.find(Boolean).message}
      />
      <InstrumentChoice
        label="Company"
        title="Choose a company"
        placeholder="Any"
        value={rule.companyId && (companyName ?? rule.companyId)}
        error={companyless && `${companyless} is not a company’s share. Try it as a keyword.`}
        onPick={pickCompany}
        onClear={() => change({ companyId: null })}
      />
      <WatchlistChoice
        id={rule.watchlistId}
        placeholder="Any"
        onPick={(watchlistId) => change({ watchlistId })}
        onClear={() => change({ watchlistId: null })}
      />
      <Capsules
        label="Topics"
        options={TOPIC_OPTIONS}
        value={rule.topics}
        onChange={(topics) => change({ topics })}
      />
      <StoryPreview rule={rule} />
    </>
  );
}
