import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { dismissDropped } from '../../store/sync';
import { createStyles, space, TOUCH, useTheme } from '../../theme';
import { Button, Sheet, Text, Touchable } from '../primitives';

/** Reports edits that were given up, until they are dismissed. Several open as a list. */
export function DroppedEdits({ dropped }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [reviewing, setReviewing] = useState(false);
  const dismiss = () => dismissDropped(dropped);
  const several = dropped.length > 1;

  return (
    <View style={styles.banner}>
      <TriangleAlert size={18} color={colors.delayed} />
      <Text role="alert" variant="note" style={styles.message}>
        {several ? `${dropped.length} edits were not saved.` : dropped[0].message}
      </Text>
      <Touchable onPress={several ? () => setReviewing(true) : dismiss} style={styles.action}>
        <Text variant="row" tone="title">
          {several ? 'Review' : 'Dismiss'}
        </Text>
      </Touchable>
      <Sheet visible={reviewing} title="Edits not saved" onClose={() => setReviewing(false)}>
        <ScrollView tabIndex={0}>
          {dropped.map(({ key, message }) => (
            <Text key={key} style={styles.report}>
              {message}
            </Text>
          ))}
        </ScrollView>
        <Button label="Dismiss all" onPress={dismiss} style={styles.dismissAll} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderTopWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.delayedTint,
  },
  message: { flex: 1, paddingVertical: space.sm, paddingLeft: space.sm },
  action: { minHeight: TOUCH, paddingHorizontal: space.md, justifyContent: 'center' },
  report: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line },
  dismissAll: { marginTop: space.sm },
}));
