import { View } from 'react-native';
import { createStyles, space, useTheme } from '../../theme';
import { Text } from '../primitives';

/** One dark line under the header. `detail` moves to a second line where both do not fit. */
export function StatusStrip({ icon: Icon, message, detail }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.strip}>
      <Icon size={14} color={colors.onToast} />
      <View style={styles.words}>
        <Text variant="pill" tone="onToast" tabular>
          {message}
        </Text>
        {detail ? (
          <Text variant="pill" tone="onToast" tabular>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.toast,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
