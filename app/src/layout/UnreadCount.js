import { StyleSheet } from 'react-native';
import { Tag } from '../components/primitives';
import { useUnread } from '../store/unread';

export function UnreadCount({ tab }) {
  const count = useUnread((counts) => counts[tab]);
  if (!count) return null;
  return (
    <Tag
      label={count > 99 ? '99+' : count}
      fill="danger"
      tone="onDanger"
      maxFontSizeMultiplier={1.1}
      style={styles.count}
    />
  );
}

const styles = StyleSheet.create({ count: { position: 'absolute', top: -4, right: -4 } });
