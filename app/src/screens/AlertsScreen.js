import Icon from 'lucide-react-native/icons/bell';
import { EmptyState } from '../components/primitives';
import { TabScreen } from '../layout/TabScreen';

export function AlertsScreen() {
  return (
    <TabScreen>
      <EmptyState icon={Icon} title="Alerts are not in this release" />
    </TabScreen>
  );
}
