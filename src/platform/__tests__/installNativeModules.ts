import { NativeModules } from 'react-native';

// Libraries look their native module up on import, so tests import this file first.

const storedValues = new Map();

Object.assign(NativeModules, {
  RNCAsyncStorage: {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map(key => [key, storedValues.get(key) ?? null]),
      ),
    multiSet: (entries, callback) => {
      entries.forEach(([key, value]) => storedValues.set(key, value));
      callback(null);
    },
    multiRemove: (keys, callback) => {
      keys.forEach(key => storedValues.delete(key));
      callback(null);
    },
  },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  ShareModule: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
  ActionSheetManager: { showShareActionSheetWithOptions: jest.fn() },
});
