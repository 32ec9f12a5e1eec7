import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from '../primitives';

/** Back at the left, and the step's main button filling the rest. */
export function StepButtons({ onBack, ...main }) {
  return (
    <View style={styles.buttons}>
      {onBack ? <Button kind="secondary" label="Back" onPress={onBack} /> : null}
      <Button {...main} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  main: { flex: 1 },
});
