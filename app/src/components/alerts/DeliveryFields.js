import { useSettings } from '../../hooks/useSettings';
import { notifier } from '../../services/notifier';
import { useSession } from '../../store/session';
import { Panel, RuledRow } from '../primitives';
import { Toggle } from './Toggle';

const MUTED = 'Switched off for all alerts, in More.';

function emailNote(available, address, wanted) {
  if (available) return wanted ? address : MUTED;
  const cause = address ? 'this server has no mail server set' : 'your account has no address';
  return `Email is unavailable: ${cause}.`;
}

export function DeliveryFields({ channels, emailAvailable, onChange }) {
  const { notifyPush, notifyEmail } = useSettings();
  const address = useSession((session) => session.user?.email);
  const toggle = (name, label, available) => (
    <Toggle
      label={label}
      disabled={!available}
      value={available && channels.includes(name)}
      onChange={(on) =>
        onChange(on ? [...channels, name] : channels.filter((held) => held !== name))
      }
    />
  );
  return (
    <Panel title="Delivery">
      <RuledRow label="Push" note={notifyPush ? notifier.closedNote : MUTED}>
        {toggle('push', 'Push', true)}
      </RuledRow>
      <RuledRow label="Email" note={emailNote(emailAvailable, address, notifyEmail)} last>
        {toggle('email', 'Email', emailAvailable)}
      </RuledRow>
    </Panel>
  );
}
