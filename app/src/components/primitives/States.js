import { MESSAGES } from '@fmd/core/errors.js';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { space, useTheme } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

/** `action` is `{ label, onPress }`. */
export function EmptyState({ icon: Icon, title, note, action, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {Icon ? <Icon size={48} strokeWidth={1.5} color={colors.outline} /> : null}
      <Text role="heading" variant="heading" tone="title" style={styles.words}>
        {title}
      </Text>
      {note ? (
        <Text variant="note" tone="muted" style={styles.words}>
          {note}
        </Text>
      ) : null}
      {action || children ? (
        <View style={styles.actions}>
          {action ? <Button {...action} /> : null}
          {children}
        </View>
      ) : null}
    </View>
  );
}

/** A button's props, busy until `onRetry` settles, so that a second failure is seen to be one. */
function useRetry(onRetry) {
  const [busy, setBusy] = useState(false);
  async function onPress() {
    setBusy(true);
    await Promise.allSettled([onRetry()]);
    setBusy(false);
  }
  return { busy, onPress };
}

/** Says that what is on screen has fallen behind. Offline, the header says so. */
export function NotUpdating({ query, subject }) {
  const online = useOnline();
  const retry = useRetry(query.refetch);
  if (!online || !query.isRefetchError) return null;
  const label = `${subject} is not updating. Retry`;
  return <Button kind="secondary" label={label} style={styles.behind} {...retry} />;
}

export function ErrorState({ error, onRetry }) {
  const retry = useRetry(onRetry);
  const online = useOnline();
  if (error?.reason === 'not_found') return <EmptyState icon={SearchX} title={error.message} />;
  return (
    <EmptyState
      icon={CloudOff}
      title={error?.reason ? error.message : MESSAGES.unavailable}
      note={online ? undefined : 'You are offline, and this is not saved on the device.'}
      action={{ label: 'Retry', ...retry }}
    />
  );
}

export function Loading() {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.action} />
    </View>
  );
}

/** Shows `children(data)` once a query has data, and until then its progress or its failure. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <Loading />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    gap: space.md,
  },
  actions: { minWidth: 140, maxWidth: '100%', marginTop: space.xs, gap: space.sm },
  behind: { marginHorizontal: space.md, marginBottom: space.sm },
  words: { textAlign: 'center', maxWidth: 340 },
});
