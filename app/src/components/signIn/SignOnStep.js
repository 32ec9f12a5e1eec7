import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { visitOrganisation } from '../../services/signOn';
import { signIn } from '../../store/session';
import { space } from '../../theme';
import { FieldError, Text } from '../primitives';
import { StepButtons } from './StepButtons';

/** Opens the organisation's page at once, and stays behind it to say what went wrong. */
export function SignOnStep({ account: { userId, ssoUrl }, onBack }) {
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: async (visit) => signIn({ userId, ...(await visitOrganisation(ssoUrl, visit)) }),
  });
  useEffect(() => mutate({ afresh: false }), [mutate]);

  return (
    <>
      <View style={styles.words}>
        <Text style={styles.centred}>You sign in on your organisation’s own page.</Text>
        <FieldError message={error?.message} />
      </View>
      <StepButtons
        onBack={onBack}
        label={isPending ? 'Signing in' : 'Continue'}
        busy={isPending}
        onPress={() => mutate({ afresh: error?.refused })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  centred: { textAlign: 'center' },
});
