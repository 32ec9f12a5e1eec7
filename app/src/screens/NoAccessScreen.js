import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { Button, EmptyState } from '../components/primitives';
import { checkAccount, signOut, useSession } from '../store/session';
import { showToast } from '../store/toasts';

export function NoAccessScreen() {
  const userId = useSession((session) => session.user?.userId);
  const check = useMutation({
    mutationFn: checkAccount,
    networkMode: 'always',
    onSuccess: () => {
      if (useSession.getState().status === 'no_access') showToast('Still no active subscription.');
    },
    onError: (error) => showToast(error.message),
  });

  return (
    <EmptyState
      icon={Lock}
      title="A subscription is needed"
      note={`${userId} has no active subscription. To sign up or renew, contact your account manager. Nothing is sold in this app.`}
      action={{ label: 'Sign out', onPress: signOut }}
    >
      <Button
        kind="secondary"
        label="Check again"
        busy={check.isPending}
        onPress={() => check.mutate()}
      />
    </EmptyState>
  );
}
