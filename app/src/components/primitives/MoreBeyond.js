import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { space, useTheme } from '../../theme';

const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, locations: [0, 0.6] };

/** Fades one `side` of a strip that scrolls, since an edge between two words looks like its end. */
export function MoreBeyond({ side, ground = 'page' }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      testID={`more-${side}`}
      colors={[`${colors[ground]}00`, colors[ground]]}
      style={[styles.edge, styles[side]]}
      {...ACROSS}
    >
      <ChevronRight size={14} color={colors.muted} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: space.xxl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0, transform: [{ scaleX: -1 }] },
  right: { right: 0 },
});
