import { hasEntitlement } from '@fmd/core/accounts.js';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Panel, RuledRow, Text } from '../primitives';

const FEATURES = {
  research: 'Research',
  research_share: 'Sharing research',
  news_premium: 'Premium news',
};

const Standing = ({ label, tone = 'muted' }) => (
  <Text variant="note" tone={tone}>
    {label}
  </Text>
);

/** The data delay notice, and what else the subscription includes. */
export function Subscription({ user }) {
  const live = hasEntitlement(user, 'realtime');
  return (
    <Panel title="Subscription" icon={BadgeCheck}>
      <RuledRow
        label="Data delay"
        note={
          live
            ? 'Prices are real-time. Those from a source that is itself delayed are marked Delayed.'
            : 'Your prices, charts and price alerts are delayed by 15 minutes.'
        }
      >
        {live ? <Standing label="None" /> : <Standing label="15 min" tone="delayed" />}
      </RuledRow>
      {Object.entries(FEATURES).map(([name, label], index, all) => (
        <RuledRow key={name} label={label} last={index === all.length - 1}>
          <Standing label={hasEntitlement(user, name) ? 'Included' : 'Not included'} />
        </RuledRow>
      ))}
    </Panel>
  );
}
