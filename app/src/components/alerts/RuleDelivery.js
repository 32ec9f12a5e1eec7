import { useSettings } from '../../hooks/useSettings';
import { Text } from '../primitives';

const CHANNELS = {
  '': 'History only',
  push: 'Push',
  email: 'Email',
  'push,email': 'Push and email',
};

/** Where a rule's alerts really go, which the switches in More can narrow, and then `name`. */
export function RuleDelivery({ rule, name }) {
  const { notifyPush, notifyEmail } = useSettings();
  const allowed = { push: notifyPush, email: notifyEmail };
  const sent = rule.channels.filter((channel) => allowed[channel]);
  const muted = rule.channels.filter((channel) => !allowed[channel]);
  return (
    <>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {[CHANNELS[sent.join()], name].filter(Boolean).join(' · ')}
      </Text>
      {rule.enabled && muted.length > 0 ? (
        <Text variant="caption" tone="delayed">
          {CHANNELS[muted.join()]} switched off in More
        </Text>
      ) : null}
    </>
  );
}
