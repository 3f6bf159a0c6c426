import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function hapticTap(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
