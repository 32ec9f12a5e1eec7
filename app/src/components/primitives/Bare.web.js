// For what is redrawn many times a second. In a browser each View and Text runs some twenty hooks
// and is a paint layer of its own. These take the same styles, and do nothing but draw.
import { unstable_createElement as createElement, StyleSheet } from 'react-native-web';
import { useTextLook } from './Text';

export const BareView = ({ style, ...props }) =>
  createElement('div', { ...props, style: [styles.view, style] });

/** Text that never wraps. `numberOfLines={1}` cuts it short where it does not fit. */
export function BareText({ testID, numberOfLines, children, ...look }) {
  const style = [styles.text, numberOfLines && styles.cut, useTextLook(look)];
  return createElement('span', { style, testID, children });
}

const styles = StyleSheet.create({
  view: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
  },
  text: { fontFamily: 'System', whiteSpace: 'pre', textAlign: 'left' },
  cut: { overflow: 'hidden', textOverflow: 'ellipsis' },
});
