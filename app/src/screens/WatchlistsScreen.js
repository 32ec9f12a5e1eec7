import Icon from 'lucide-react-native/icons/list';
import { EmptyState } from '../components/primitives';
import { TabScreen } from '../layout/TabScreen';

export function WatchlistsScreen() {
  return (
    <TabScreen>
      <EmptyState icon={Icon} title="No watchlists yet" />
    </TabScreen>
  );
}
