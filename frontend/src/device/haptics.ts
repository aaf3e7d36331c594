import * as Haptics from 'expo-haptics';

export function tapHaptic(): void {
  // A device that cannot buzz loses nothing.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
