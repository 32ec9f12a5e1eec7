import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { StackScreen } from '../../layout/StackScreen';
import { EmptyState } from '../primitives';

/** Stands in for a screen whose list another device has deleted. */
export function DeletedList({ title }) {
  const navigation = useNavigation();
  return (
    <StackScreen title={title}>
      <EmptyState
        icon={List}
        title="This list was deleted"
        note="You can restore it in Manage lists for 30 days."
        action={{ label: 'Back to watchlists', onPress: () => navigation.goBack() }}
      />
    </StackScreen>
  );
}
