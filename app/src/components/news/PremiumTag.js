import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { createStyles, radius, space, useTheme } from '../../theme';
import { Text } from '../primitives';

export function PremiumTag({ locked, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, style]}>
      {locked ? <Lock size={10} strokeWidth={3} color={colors.onAction} /> : null}
      <Text variant="badge" tone="onAction">
        {locked ? 'Locked' : 'Premium'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
