import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';
import { NotificationSettings } from '../components/alerts/NotificationSettings';
import { IdentityCard } from '../components/more/IdentityCard';
import { SettingChoice } from '../components/more/SettingChoice';
import { Subscription } from '../components/more/Subscription';
import { Button } from '../components/primitives';
import { Page } from '../layout/StackScreen';
import { TabScreen } from '../layout/TabScreen';
import { useSession } from '../store/session';
import { confirmSignOut } from '../store/signOut';
import { createStyles } from '../theme';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const calendarsOf = ({ email }) => [
  {
    value: 'device',
    label: 'This device',
    note: 'Company events go to the calendar on this device.',
  },
  {
    value: 'office',
    label: 'Office calendar',
    note: email
      ? `Company events are mailed to ${email} as invitations.`
      : 'This needs an email address on your account. Ask your administrator to add one.',
  },
];

export function MoreScreen() {
  const styles = useStyles();
  const user = useSession((session) => session.user);

  return (
    <TabScreen>
      <View style={styles.page}>
        <Page>
          <IdentityCard user={user} />
          <NotificationSettings />
          <SettingChoice
            title="Calendar"
            icon={CalendarDays}
            name="calendarTarget"
            options={calendarsOf(user)}
          />
          <SettingChoice title="Theme" icon={SunMoon} name="theme" options={THEMES} />
          <Subscription user={user} />
          <Button
            kind="secondary"
            label="Sign out"
            icon={LogOut}
            onPress={confirmSignOut}
            style={styles.signOut}
          />
        </Page>
      </View>
    </TabScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.chrome },
  signOut: { borderWidth: 1.5, borderColor: colors.action, backgroundColor: colors.card },
}));
