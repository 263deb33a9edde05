import './installNativeModules';
import {
  BackHandler,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { createNativeDependencies } from '../createNativeDependencies';
import { IosDatePicker } from '../IosDatePicker';

const dependencies = createNativeDependencies();

test('selects the date picker of the platform', () => {
  expect(dependencies.DatePicker).toBe(
    Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
  );
});

test('stores a value until it is removed', async () => {
  const { keyValueStore } = dependencies;

  await keyValueStore.setItem('settings', '{}');
  expect(await keyValueStore.getItem('settings')).toBe('{}');

  await keyValueStore.removeItem('settings');
  expect(await keyValueStore.getItem('settings')).toBeNull();
});

test('generates version 4 UUIDs', () => {
  expect(dependencies.generateId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test('returns the locale as a BCP 47 tag', () => {
  expect(dependencies.getLocale()).toMatch(/^[a-z]{2,3}(-[A-Za-z\d]+)*$/);
});

test('triggers the haptic that needs no VIBRATE permission', () => {
  dependencies.triggerHaptic();

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'virtualKey',
    { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
  );
});

describe('openUrl', () => {
  test('passes the URL to the system', async () => {
    await dependencies.openUrl('tel:+441632960123');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+441632960123');
  });

  test('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(dependencies.openUrl('tel:1')).rejects.toThrow(
      'No Activity found',
    );
  });
});

describe('shareText', () => {
  const content = { title: 'Q-2027-001', message: 'Total 550.00' };

  if (Platform.OS === 'ios') {
    const showShareSheet =
      NativeModules.ActionSheetManager.showShareActionSheetWithOptions;

    beforeEach(() => {
      showShareSheet.mockImplementation((_options, _onError, onClose) =>
        onClose(false),
      );
    });

    test('passes the title as the subject', async () => {
      await dependencies.shareText(content);

      expect(showShareSheet.mock.lastCall[0]).toMatchObject({
        subject: content.title,
        message: content.message,
      });
    });

    test('resolves when the share sheet is cancelled', async () => {
      await expect(dependencies.shareText(content)).resolves.toBeUndefined();
    });
  } else {
    test('passes the title and the message to the intent', async () => {
      await dependencies.shareText(content);

      expect(NativeModules.ShareModule.share.mock.lastCall[0]).toEqual(content);
    });
  }
});

if (Platform.OS === 'android') {
  describe('subscribeToBackButton', () => {
    const pressBackButton = () => DeviceEventEmitter.emit('hardwareBackPress');

    test('calls only the newest listener', () => {
      const olderListener = jest.fn();
      const listener = jest.fn();
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        olderListener,
      );
      const unsubscribe = dependencies.subscribeToBackButton(listener);

      pressBackButton();
      unsubscribe();
      subscription.remove();

      expect(listener).toHaveBeenCalledTimes(1);
      expect(olderListener).not.toHaveBeenCalled();
    });

    test('does not call an unsubscribed listener', () => {
      const listener = jest.fn();
      const unsubscribe = dependencies.subscribeToBackButton(listener);

      unsubscribe();
      pressBackButton();

      expect(listener).not.toHaveBeenCalled();
    });
  });
}
