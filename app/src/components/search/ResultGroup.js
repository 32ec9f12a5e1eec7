import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../theme';
import { Text, Touchable } from '../primitives';

/** A title over rows, with an `action` of `{ label, onPress }` at its right. */
export function Group({ title, action, children }) {
  return (
    <View>
      <View style={styles.head}>
        <Text role="heading" variant="heading" tone="title" style={styles.title}>
          {title}
        </Text>
        {action ? (
          <Touchable
            aria-label={`${action.label}: ${title}`}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="row" tone="action">
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The first `preview` results of one type, so that the next type starts on the same screen. */
export function ResultGroup({ title, records, preview, children }) {
  const [whole, setWhole] = useState(false);
  if (records.length === 0) return null;
  const action = records.length > preview && {
    label: whole ? 'Show fewer' : 'Show more',
    onPress: () => setWhole(!whole),
  };
  return (
    <Group title={title} action={action}>
      {(whole ? records : records.slice(0, preview)).map(children)}
    </Group>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { minHeight: TOUCH, minWidth: TOUCH, alignItems: 'flex-end', justifyContent: 'center' },
});
