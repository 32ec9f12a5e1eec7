import { Modal, View } from 'react-native';
import { useDialog } from '../../store/dialogs';
import { createStyles, radius, space } from '../../theme';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';

export function Dialog() {
  const styles = useStyles();
  const dialog = useDialog((state) => state.dialog);
  if (!dialog) return null;
  const {
    title,
    message,
    confirmLabel = 'OK',
    cancelLabel = 'Cancel',
    destructive,
    answer,
  } = dialog;

  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text role="heading" variant="title" tone="title">
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          <View style={styles.buttons}>
            <Button kind="secondary" label={cancelLabel} onPress={() => answer(false)} />
            <Button
              kind={destructive ? 'danger' : 'main'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '85%',
    maxWidth: 400,
    padding: space.xl,
    gap: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.sm,
  },
}));
