import Icon from 'lucide-react-native/icons/newspaper';
import { EmptyState } from '../components/primitives';
import { TabScreen } from '../layout/TabScreen';

export function NewsScreen() {
  return (
    <TabScreen>
      <EmptyState icon={Icon} title="News is not in this release" />
    </TabScreen>
  );
}
