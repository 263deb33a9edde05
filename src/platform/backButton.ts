import { BackHandler } from 'react-native';

export function subscribeToBackButton(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    // Stops the event before it reaches older listeners, including the navigator's.
    return true;
  });
  return () => subscription.remove();
}
