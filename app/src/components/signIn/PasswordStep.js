import { passwordForm } from '@fmd/core/accounts.js';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { signIn } from '../../store/session';
import { IconButton } from '../primitives';
import { SignInStep } from './SignInStep';

export function PasswordStep({ account: { userId }, onBack }) {
  const [shown, setShown] = useState(false);
  return (
    <SignInStep
      name="password"
      label="Password"
      schema={passwordForm}
      autoFocus
      autoComplete="current-password"
      secureTextEntry={!shown}
      accessory={
        <IconButton
          label={shown ? 'Hide typing' : 'Show typing'}
          icon={shown ? EyeOff : Eye}
          onPress={() => setShown(!shown)}
        />
      }
      onSubmit={({ password }) => signIn({ userId, password })}
      onBack={onBack}
    />
  );
}
