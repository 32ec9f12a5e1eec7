import Bell from 'lucide-react-native/icons/bell';
import { sendTestAlert, useDeviceNames } from '../../hooks/useAlerts';
import { setSetting, useSettings } from '../../hooks/useSettings';
import { askPushPermission } from '../../store/pushPermission';
import { showToast } from '../../store/toasts';
import { Panel, RuledRow } from '../primitives';
import { Toggle } from './Toggle';

const SWITCHES = { notifyPush: 'Push alerts', notifyEmail: 'Email alerts' };

const report = (error) => showToast(error.message);

async function sendTest() {
  await askPushPermission();
  await sendTestAlert();
  showToast('Test sent. Alerts › History shows how it was delivered.');
}

export function NotificationSettings() {
  const settings = useSettings();
  const notes = { notifyPush: useDeviceNames()?.join(', ') };
  return (
    <Panel title="Notifications" icon={Bell}>
      {Object.entries(SWITCHES).map(([name, label]) => (
        <RuledRow key={name} label={label} note={notes[name]}>
          <Toggle
            label={label}
            value={settings[name]}
            onChange={(value) => setSetting(name, value).catch(report)}
          />
        </RuledRow>
      ))}
      <RuledRow
        label="Send a test"
        note="Goes to all your devices and your email."
        onPress={() => sendTest().catch(report)}
        last
      />
    </Panel>
  );
}
