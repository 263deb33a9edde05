import './installNativeModules';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { createNativeDependencies } from '../createNativeDependencies';
import { IosDatePicker } from '../IosDatePicker';

const INITIAL_TIMESTAMP = new Date(2027, 1, 11, 12).getTime();
// In any time zone other than UTC, one of these has a different date in UTC.
const PICKED_TIMESTAMPS = [
  new Date(2027, 2, 28, 0, 5).getTime(),
  new Date(2027, 2, 28, 23, 55).getTime(),
];

const props = {
  title: 'Start date',
  initialDate: '2027-02-11',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
});

if (Platform.OS === 'android') {
  describe('AndroidDatePicker', () => {
    const nativeDialog = NativeModules.RNCDatePicker;
    let resolveDialog;

    const closeDialog = result => act(async () => resolveDialog(result));

    beforeEach(() => {
      nativeDialog.open.mockImplementation(
        () =>
          new Promise(resolve => {
            resolveDialog = resolve;
          }),
      );
    });

    test('opens at local noon of initialDate', () => {
      render(<AndroidDatePicker {...props} />);

      expect(nativeDialog.open).toHaveBeenCalledWith(
        expect.objectContaining({ value: INITIAL_TIMESTAMP }),
      );
    });

    test.each(PICKED_TIMESTAMPS)(
      'confirms the local date of %i',
      async timestamp => {
        render(<AndroidDatePicker {...props} />);

        await closeDialog({ action: 'dateSetAction', timestamp });

        expect(props.onConfirm.mock.calls).toEqual([['2027-03-28']]);
        expect(props.onCancel).not.toHaveBeenCalled();
      },
    );

    test('cancels when the dialog is dismissed', async () => {
      render(<AndroidDatePicker {...props} />);

      await closeDialog({ action: 'dismissedAction' });

      expect(props.onCancel).toHaveBeenCalledTimes(1);
    });

    test('cancels when the dialog cannot open', async () => {
      nativeDialog.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

      render(<AndroidDatePicker {...props} />);

      await waitFor(() => expect(props.onCancel).toHaveBeenCalledTimes(1));
    });

    test('uses the callbacks of a re-render without reopening', async () => {
      const onCancel = jest.fn();
      render(<AndroidDatePicker {...props} />);

      screen.rerender(<AndroidDatePicker {...props} onCancel={onCancel} />);
      await closeDialog({ action: 'dismissedAction' });

      expect(nativeDialog.open).toHaveBeenCalledTimes(1);
      expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('dismisses the dialog without a callback when it unmounts', async () => {
      render(<AndroidDatePicker {...props} />);

      screen.unmount();
      await closeDialog({ action: 'dismissedAction' });

      expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
      expect(props.onCancel).not.toHaveBeenCalled();
    });
  });
} else {
  describe('IosDatePicker', () => {
    const pickDate = timestamp =>
      fireEvent(screen.getByTestId('date-picker'), 'change', {
        nativeEvent: { timestamp },
      });
    const pressButton = name =>
      userEvent.press(screen.getByRole('button', { name }));

    beforeEach(async () => {
      render(
        <DependenciesContext value={createNativeDependencies()}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <IosDatePicker {...props} />
            </ThemeProvider>
          </SafeAreaProvider>
        </DependenciesContext>,
      );
      await screen.findByText(props.title);
    });

    test('opens at local noon of initialDate', () => {
      expect(screen.getByTestId('date-picker')).toHaveProp(
        'date',
        INITIAL_TIMESTAMP,
      );
    });

    test('confirms initialDate when the selection is unchanged', async () => {
      await pressButton('Done');

      expect(props.onConfirm.mock.calls).toEqual([['2027-02-11']]);
    });

    test.each(PICKED_TIMESTAMPS)(
      'confirms the local date of %i',
      async timestamp => {
        pickDate(timestamp);
        await pressButton('Done');

        expect(props.onConfirm.mock.calls).toEqual([['2027-03-28']]);
      },
    );

    test('discards the selection when the sheet closes', async () => {
      pickDate(PICKED_TIMESTAMPS[0]);
      await pressButton('Close');

      await waitFor(() => expect(props.onCancel).toHaveBeenCalledTimes(1));
      expect(props.onConfirm).not.toHaveBeenCalled();
    });
  });
}
