import Icon from 'lucide-react-native/icons/search';
import { EmptyState } from '../components/primitives';
import { TabScreen } from '../layout/TabScreen';

export function SearchScreen() {
  return (
    <TabScreen>
      <EmptyState icon={Icon} title="Search" />
    </TabScreen>
  );
}
