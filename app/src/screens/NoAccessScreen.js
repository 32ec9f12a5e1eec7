import { SECOND } from '@fmd/core/time.js';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, EmptyState, Text } from '../components/primitives';
import { useForeground } from '../hooks/useForeground';
import { checkAccount, useSession } from '../store/session';
import { confirmSignOut } from '../store/signOut';

const RECHECK_EVERY = 30 * SECOND;

const noteFor = ({ userId, subscriptionStatus }) =>
  subscriptionStatus === 'suspended'
    ? `The subscription of ${userId} is suspended. To renew it, contact your account manager.`
    : `There is no subscription for ${userId}. To sign up, contact our sales team.`;

export function NoAccessScreen() {
  const user = useSession((session) => session.user);
  const foreground = useForeground();
  const check = useMutation({ mutationFn: checkAccount, networkMode: 'always' });

  useEffect(() => {
    if (!foreground) return undefined;
    const timer = setInterval(() => checkAccount().catch(() => {}), RECHECK_EVERY);
    return () => clearInterval(timer);
  }, [foreground]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.page}>
        <EmptyState
          icon={Lock}
          title="A subscription is needed"
          note={`${noteFor(user)} Nothing is sold in this app.`}
        >
          <Button label="Check again" busy={check.isPending} onPress={() => check.mutate()} />
          <Button kind="secondary" label="Sign out" onPress={confirmSignOut} />
          <Text aria-live="polite" variant="note" tone="muted" style={styles.outcome}>
            {check.isSuccess ? 'Still no active subscription.' : check.error?.message}
          </Text>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1 },
  // A set width, so that the buttons keep theirs when it speaks.
  outcome: { width: 240, minHeight: 20, textAlign: 'center' },
});
