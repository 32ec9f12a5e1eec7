import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { PermissionBanner } from './PermissionBanner';

/** The list of either view of the Alerts tab. The banner scrolls with it, to spare small screens. */
export function CardList(props) {
  const list = useRef(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={PermissionBanner}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
