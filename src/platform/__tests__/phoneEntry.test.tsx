import './installNativeModules';
import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { installNativeSqliteModule } from '../../../test/nativeSqliteModule';
import { createNativeDependencies } from '../createNativeDependencies';

// The library's queue runs on real timers, so queries wait in real time.
configure({ asyncUtilTimeout: 30_000 });

function renderPhoneEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([name]) => name === appName,
  );
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

test('saves a project to SQLite through index.js', async () => {
  await installNativeSqliteModule();
  renderPhoneEntry();

  await userEvent.press(
    await screen.findByRole('button', { name: 'Start empty' }),
  );
  await userEvent.press(await screen.findByLabelText('Projects'));
  await userEvent.press(
    await screen.findByRole('button', { name: 'New project' }),
  );
  fireEvent.changeText(await screen.findByLabelText('Client name'), 'Kitchen');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findAllByText('Kitchen');
  const connection = await createNativeDependencies().openSqlConnection();
  expect(await connection.execute('SELECT clientName FROM projects')).toEqual([
    { clientName: 'Kitchen' },
  ]);
});
