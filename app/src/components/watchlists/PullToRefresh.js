import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';

/** On Android the scroll view hands this its style and itself as a child, so all props pass on. */
export function PullToRefresh({ gestures: _gestures, ...props }) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
