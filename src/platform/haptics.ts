import { trigger } from 'react-native-haptic-feedback';

/**
 * On every Android version these arguments select View.performHapticFeedback,
 * which needs no VIBRATE permission.
 */
export function triggerHaptic(): void {
  trigger('virtualKey', { ignoreAndroidSystemSettings: false });
}
