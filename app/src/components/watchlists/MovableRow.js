import { stepAside } from '@fmd/core/lists/arrange.js';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, radius, space, useTheme } from '../../theme';

/** Steps aside for a dragged row, and slides off its bin when swiped. */
export function MovableRow({ ric, index, height, motion, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { from, to, swiped, slide } = motion;

  const gap = useAnimatedStyle(() => {
    if (from.value < 0) return { opacity: 1, transform: [{ translateY: 0 }] };
    const shift = stepAside(index, from.value, to.value) * height;
    return {
      opacity: index === from.value ? 0 : 1,
      transform: [{ translateY: withTiming(shift, { duration: 140 }) }],
    };
  });
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: swiped.value === ric ? slide.value : 0 }],
  }));

  return (
    <Animated.View style={[{ height }, gap]}>
      <View aria-hidden style={styles.bin}>
        <Trash size={20} color={colors.onDanger} />
      </View>
      <Animated.View style={[styles.face, sliding]}>{children}</Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bin: {
    position: 'absolute',
    inset: space.xs,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.field,
    backgroundColor: colors.danger,
  },
  face: { flex: 1, backgroundColor: colors.page },
}));
