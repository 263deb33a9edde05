import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { AndroidDatePicker } from './AndroidDatePicker';
import type { AppDependencies } from './AppDependencies';
import { subscribeToBackButton } from './backButton';
import { triggerHaptic } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { shareText } from './share';
import { openSqliteConnection } from './sqliteConnection';

const DATABASE_NAME = 'tilewright.db';

export function createNativeDependencies(): AppDependencies {
  return {
    openSqlConnection: () => openSqliteConnection(DATABASE_NAME),
    keyValueStore: AsyncStorage,
    getNow: () => new Date(),
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    generateId: () => uuid.v4(),
    triggerHaptic,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    shareText,
    // canOpenURL is skipped: it returns false for schemes that the manifests don't declare.
    openUrl: url => Linking.openURL(url),
    subscribeToBackButton,
  };
}
