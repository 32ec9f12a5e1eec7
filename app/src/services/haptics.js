import * as Haptics from 'expo-haptics';

// A device without a motor refuses, which changes nothing for the user.
export const feelLift = () =>
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});
export const feelStep = () => Haptics.selectionAsync().catch(() => {});
