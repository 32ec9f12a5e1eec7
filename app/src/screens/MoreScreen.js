import { hasEntitlement } from '@fmd/core/accounts.js';
import { StyleSheet } from 'react-native';
import { NotificationSettings } from '../components/alerts/NotificationSettings';
import { Button, Panel, Pills, RuledRow, Text } from '../components/primitives';
import { setSetting, useSettings } from '../hooks/useSettings';
import { useUnsentCount } from '../hooks/useRecords';
import { Page } from '../layout/StackScreen';
import { TabScreen } from '../layout/TabScreen';
import { confirm } from '../store/dialogs';
import { signOut, useSession } from '../store/session';
import { showToast } from '../store/toasts';
import { space } from '../theme';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const CALENDARS = [
  { value: 'device', label: 'This device' },
  { value: 'office', label: 'Office calendar' },
];

function Choice({ title, name, options }) {
  const value = useSettings()[name];
  const choose = (next) => setSetting(name, next).catch((error) => showToast(error.message));
  return (
    <Panel title={title}>
      <Pills
        label={title}
        options={options}
        value={value}
        onChange={choose}
        contentStyle={styles.flush}
      />
    </Panel>
  );
}

export function MoreScreen() {
  const user = useSession((session) => session.user);
  const unsent = useUnsentCount();
  const included = (name) => (hasEntitlement(user, name) ? 'Included' : 'Not included');

  async function leave() {
    const warning = {
      title: 'Sign out and lose changes?',
      message: `${unsent === 1 ? '1 change has' : `${unsent} changes have`} not reached the server yet.`,
      confirmLabel: 'Sign out',
      destructive: true,
    };
    if (unsent === 0 || (await confirm(warning))) await signOut();
  }

  return (
    <TabScreen>
      <Page>
        <Panel title={user.displayName}>
          <RuledRow label="User ID" value={user.userId} />
          <RuledRow label="Email" value={user.email} />
          <RuledRow label="Research" value={included('research')} />
          <RuledRow label="Premium news" value={included('news_premium')} last />
        </Panel>
        <NotificationSettings />
        <Choice title="Theme" name="theme" options={THEMES} />
        <Choice title="Add events to" name="calendarTarget" options={CALENDARS} />
        <Panel title="Data delay">
          <Text variant="note" tone="muted" style={styles.notice}>
            {hasEntitlement(user, 'realtime')
              ? 'Your prices are real-time, except where a source is itself delayed. Those are marked Delayed.'
              : 'Your prices, charts and alerts are delayed by 15 minutes.'}
          </Text>
        </Panel>
        <Button kind="secondary" label="Sign out" onPress={leave} />
      </Page>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0 },
  notice: { paddingBottom: space.sm },
});
