// In a browser the navigator takes a covered screen out of the layout. Its list then measures every
// row as empty, draws them all and loses its place. So screens stay in the layout, and hide instead.
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { createStyles } from '../theme';

export const COVERING = { presentation: 'transparentModal' };

export function Coverable({ children }) {
  const styles = useStyles();
  const focused = useIsFocused();
  return <View style={[styles.screen, !focused && styles.covered]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  covered: { visibility: 'hidden' },
}));
