import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

const REACH = 48;
const yOf = ({ nativeEvent }) => (nativeEvent.touches?.[0] ?? nativeEvent).pageY;

/** RefreshControl does nothing on the web. This one follows a finger or a mouse. */
export function PullToRefresh({ refreshing, onRefresh, gestures, style, children }) {
  const { colors } = useTheme();
  const { canPull, ignoreClick } = gestures;
  const origin = useRef(null);
  const [pulled, setPulled] = useState(0);

  function begin(event) {
    origin.current = canPull() ? yOf(event) : null;
  }
  function cancel() {
    origin.current = null;
    setPulled(0);
  }
  function move(event) {
    if (origin.current == null) return;
    if (canPull()) setPulled(Math.max(0, Math.min(REACH, (yOf(event) - origin.current - 16) / 2)));
    else cancel();
  }
  function release() {
    if (pulled > 0) ignoreClick();
    if (pulled === REACH) onRefresh();
    cancel();
  }

  const height = refreshing ? REACH : pulled;
  return (
    <View
      style={style}
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={cancel}
      onMouseDown={begin}
      onMouseMove={move}
      onMouseUp={release}
      onMouseLeave={cancel}
    >
      <View style={[styles.well, { height, opacity: height / REACH }]}>
        {height > 0 && <ActivityIndicator aria-label="Refreshing" color={colors.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ well: { justifyContent: 'center', overflow: 'hidden' } });
