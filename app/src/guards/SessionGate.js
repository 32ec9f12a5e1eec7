import { Loading } from '../components/primitives';
import { SignedIn } from '../layout/SignedIn';
import { NoAccessScreen } from '../screens/NoAccessScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { useSession } from '../store/session';

const VIEWS = {
  restoring: Loading,
  signed_out: SignInScreen,
  no_access: NoAccessScreen,
  active: SignedIn,
};

/** Nothing that asks for data is mounted without an active subscription. */
export function SessionGate() {
  const View = VIEWS[useSession((session) => session.status)];
  return <View />;
}
