import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FireHistory } from '../components/alerts/FireHistory';
import { PermissionBanner } from '../components/alerts/PermissionBanner';
import { RuleList } from '../components/alerts/RuleList';
import { IconButton, Pills } from '../components/primitives';
import { useAlertStatus } from '../hooks/useAlerts';
import { TabScreen } from '../layout/TabScreen';
import { space } from '../theme';

export function AlertsScreen({ navigation }) {
  const [view, setView] = useState('rules');
  const unread = useAlertStatus().data?.unread;
  const views = [
    { value: 'rules', label: 'Rules' },
    { value: 'history', label: unread ? `History · ${unread} new` : 'History' },
  ];

  return (
    <TabScreen>
      <View style={styles.bar}>
        <View style={styles.views}>
          <Pills label="Alerts view" options={views} value={view} onChange={setView} />
        </View>
        <IconButton
          label="New alert"
          icon={Plus}
          onPress={() => navigation.navigate('AlertEditor')}
        />
      </View>
      <PermissionBanner />
      {view === 'rules' ? <RuleList /> : <FireHistory />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: space.xs, paddingRight: space.sm },
  views: { flex: 1 },
});
