import Icon from 'lucide-react-native/icons/ellipsis';
import { EmptyState } from '../components/primitives';
import { TabScreen } from '../layout/TabScreen';

export function MoreScreen() {
  return (
    <TabScreen>
      <EmptyState icon={Icon} title="More" />
    </TabScreen>
  );
}
