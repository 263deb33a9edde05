import { Linking } from 'react-native';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import { openBrowserDatabase } from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';

const backButtonListeners = new Set<() => void>();

// Escape stands in for Android's back button.
window.addEventListener('keyup', event => {
  if (event.key === 'Escape') {
    [...backButtonListeners].at(-1)?.();
  }
});

export const previewDependencies: AppDependencies = {
  openSqlConnection: openBrowserDatabase,
  keyValueStore: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  getNow: () => new Date(),
  getLocale: () => navigator.language,
  generateId: () => crypto.randomUUID(),
  triggerHaptic: () => {},
  DatePicker: BrowserDatePicker,
  shareText: ({ message }) => navigator.clipboard.writeText(message),
  openUrl: url => Linking.openURL(url),
  subscribeToBackButton(listener) {
    backButtonListeners.add(listener);
    return () => backButtonListeners.delete(listener);
  },
};
