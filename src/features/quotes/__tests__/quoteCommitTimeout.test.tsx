import { screen } from '@testing-library/react-native';
import { createFaultyConnection } from '../../../../test/faultyConnection';
import { createPhone } from '../../../../test/renderApp';
import { fillFields, pressButton } from '../../../../test/userActions';
import { openQuoteList } from './quoteActions';

async function saveWithCommitTimeout() {
  const phone = await createPhone();
  const connection = createFaultyConnection(phone.connection);
  phone.openSqlConnection.mockResolvedValue(connection);
  await openQuoteList(phone);
  await pressButton('New quote');
  await fillFields({ 'Client name': 'Ann', Area: '10', 'Labor rate': '30' });
  connection.failNextCommit('timeout');
  await pressButton('Save');
  return phone;
}

test('a COMMIT whose reply times out shows the save error', async () => {
  await saveWithCommitTimeout();
  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
});

test('a retry after a COMMIT timeout leaves one quote with the first number', async () => {
  const { repository } = await saveWithCommitTimeout();
  await pressButton('Save');
  expect(screen.getByText('Q-2027-001 saved')).toBeOnTheScreen();
  expect((await repository.quotes.list()).rows).toMatchObject([
    { number: 'Q-2027-001' },
  ]);
});
