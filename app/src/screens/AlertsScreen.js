import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { FireHistory } from '../components/alerts/FireHistory';
import { RuleList } from '../components/alerts/RuleList';
import { IconButton, Pills } from '../components/primitives';
import { useAlertStatus } from '../hooks/useAlerts';
import { TabScreen } from '../layout/TabScreen';
import { createStyles, READING_WIDTH, space } from '../theme';

/** Takes `{ view }`: 'rules' or 'history'. */
export function AlertsScreen({ navigation, route }) {
  const styles = useStyles();
  const view = route.params?.view ?? 'rules';
  const unread = useAlertStatus().data?.unread;
  const views = [
    { value: 'rules', label: 'Rules' },
    { value: 'history', label: unread ? `History · ${unread} new` : 'History' },
  ];

  return (
    <TabScreen>
      <View style={styles.page}>
        <View style={styles.column}>
          <View style={styles.bar}>
            <View style={styles.views}>
              <Pills
                label="Alerts view"
                ground="chrome"
                options={views}
                value={view}
                onChange={(chosen) => navigation.setParams({ view: chosen })}
              />
            </View>
            <IconButton
              label="New alert"
              icon={Plus}
              onPress={() => navigation.navigate('AlertEditor')}
            />
          </View>
          {view === 'rules' ? <RuleList /> : <FireHistory />}
        </View>
      </View>
    </TabScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.chrome },
  column: { flex: 1, width: '100%', maxWidth: READING_WIDTH },
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: space.xs, paddingRight: space.sm },
  views: { flex: 1 },
}));
