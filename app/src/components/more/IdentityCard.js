import { View } from 'react-native';
import { createStyles, radius, space } from '../../theme';
import { Text } from '../primitives';
import { Avatar } from './Avatar';

export function IdentityCard({ user: { displayName, userId, email, orgId } }) {
  const styles = useStyles();
  const lines = [`User ID ${userId}`, email !== userId && email, orgId && `Organisation ${orgId}`];
  return (
    <View style={styles.card}>
      <Avatar name={displayName} large />
      <View style={styles.words}>
        <Text role="heading" variant="title" tone="title">
          {displayName}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} selectable variant="note" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
}));
