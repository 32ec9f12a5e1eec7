import { ManageLists } from '../components/watchlists/ManageLists';
import { usePreference } from '../hooks/usePreference';
import { StackScreen } from '../layout/StackScreen';

export function WatchlistEditScreen({ navigation }) {
  const [, choose] = usePreference('watchlist');

  function show(id) {
    choose(id);
    navigation.goBack();
  }
  return (
    <StackScreen scroll title="Manage lists">
      <ManageLists onCreated={show} />
    </StackScreen>
  );
}
