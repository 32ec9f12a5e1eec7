import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { confirm } from '../store/dialogs';

const DISCARD = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before the screen is left while `edited`. Gives a function that leaves without asking. */
export function useDiscardGuard(edited) {
  const navigation = useNavigation();
  const [done, setDone] = useState(false);
  usePreventRemove(edited && !done, async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
  return () => setDone(true);
}
