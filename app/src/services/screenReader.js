import { AccessibilityInfo } from 'react-native';

/** iOS has no live regions, so what appears by itself is spoken outright. */
export function announce(message) {
  AccessibilityInfo.announceForAccessibility(message);
}
