import { View } from 'react-native';
import { createStyles, radius } from '../../theme';
import { Text } from '../primitives';

/** A disc with the initials of `name`: small in the header, `large` on the identity card. */
export function Avatar({ name, large }) {
  const styles = useStyles();
  const initials = name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <Text variant={large ? 'title' : 'pill'} tone="title" maxFontSizeMultiplier={1.2}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  large: { width: 60, height: 60, backgroundColor: colors.chrome },
}));
