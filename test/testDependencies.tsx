import { View } from 'react-native';
import { createInMemoryKeyValueStore } from './inMemoryKeyValueStore';
import { createInMemoryConnection } from './inMemoryRepository';
import { generateTestId } from './records';

export const TODAY = '2027-01-12';

/** `pickDate` confirms it with a date. */
function TestDatePicker({ onConfirm }) {
  return <View testID="date-picker" onConfirm={onConfirm} />;
}

/** One phone: storage that outlives a launch, a fixed clock, and mocks of what leaves the app. */
export async function createTestDependencies() {
  const connection = await createInMemoryConnection();
  const backButtonListeners = new Set<() => void>();
  return {
    connection,
    backButtonListeners,
    openSqlConnection: jest.fn(async () => connection),
    keyValueStore: createInMemoryKeyValueStore(),
    getNow: jest.fn(() => new Date(`${TODAY}T09:00:00`)),
    getLocale: () => 'en-IE',
    generateId: generateTestId,
    triggerHaptic: jest.fn(),
    DatePicker: TestDatePicker,
    shareText: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    subscribeToBackButton(listener) {
      backButtonListeners.add(listener);
      return () => backButtonListeners.delete(listener);
    },
  };
}
