import { codeForm } from '@fmd/core/accounts.js';
import { SECOND } from '@fmd/core/time.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { discover, signIn } from '../../store/session';
import { TOUCH } from '../../theme';
import { Text, Touchable } from '../primitives';
import { CodeField } from './CodeField';
import { SignInStep } from './SignInStep';

/** Counts by the clock, since timers stop while the user is away in their mail app. */
function useCountdown(seconds) {
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const end = Date.now() + seconds * SECOND;
    const timer = setInterval(() => setLeft(Math.round((end - Date.now()) / SECOND)), SECOND);
    return () => clearInterval(timer);
  }, [seconds]);
  return Math.max(0, left);
}

function Resend({ after, onPress }) {
  const left = useCountdown(after);
  return (
    <Touchable disabled={left > 0} onPress={onPress} style={styles.resend}>
      <Text variant="row" tone="action" tabular style={styles.centred}>
        {left > 0 ? `Send a new code in ${left} s` : 'Send a new code'}
      </Text>
    </Touchable>
  );
}

export function CodeStep({ account, onBack }) {
  const { userId } = account;
  const [{ resends = 0, resendIn = 0, notSent }, setSending] = useState(account);

  async function resend() {
    const reply = await discover(userId).catch(({ message }) => ({ notSent: message }));
    setSending({ ...reply, resends: resends + 1 });
  }

  const sent = `We mailed you a ${resends ? 'new ' : ''}code. It works for 10 minutes.`;
  return (
    <SignInStep
      key={resends}
      name="code"
      label="Code from your email"
      schema={codeForm}
      Input={CodeField}
      autoFocus
      once
      onSubmit={({ code }) => signIn({ userId, code })}
      onBack={onBack}
    >
      <Text
        aria-live="polite"
        variant="note"
        tone={notSent ? 'danger' : 'muted'}
        style={styles.centred}
      >
        {notSent ?? sent}
      </Text>
      <Resend after={resendIn} onPress={resend} />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  resend: { minHeight: TOUCH, justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
