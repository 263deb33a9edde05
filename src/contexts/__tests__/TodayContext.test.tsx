import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { buildQuote } from '../../../test/records';
import { createPhone, renderOnPhone } from '../../../test/renderApp';
import { settleApp } from '../../../test/userActions';
import { AppProviders } from '../../AppProviders';
import { useToday } from '../TodayContext';

function TodayText() {
  return <Text>{useToday()}</Text>;
}

/** Opens the app a minute before New Year, with a sent quote on its last valid day. */
async function launchBeforeMidnight() {
  const phone = await createPhone();
  const quote = buildQuote({
    status: 'sent',
    issueDate: '2027-12-01',
    validUntil: '2027-12-31',
  });
  await phone.repository.quotes.save(quote);
  phone.getNow.mockReturnValue(new Date(2027, 11, 31, 23, 59));
  await renderOnPhone(
    <AppProviders dependencies={phone}>
      <TodayText />
    </AppProviders>,
  );
  phone.getNow.mockReturnValue(new Date(2028, 0, 1));
  return {
    phone,
    getStatus: async () => (await phone.repository.quotes.get(quote.id)).status,
  };
}

const passMidnight = () => act(() => jest.advanceTimersByTimeAsync(60_000));

async function returnToForeground() {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  act(() => listener('active'));
  await settleApp();
}

test('a sent quote stays sent through its last valid day', async () => {
  const { getStatus } = await launchBeforeMidnight();
  expect(await getStatus()).toBe('sent');
});

describe.each([
  ['midnight passes with the app open', passMidnight],
  ['the app returns to the foreground', returnToForeground],
])('when %s', (_title, triggerRefresh) => {
  test('today advances', async () => {
    await launchBeforeMidnight();
    await triggerRefresh();
    expect(screen.getByText('2028-01-01')).toBeOnTheScreen();
  });

  test('a sent quote past its date expires', async () => {
    const { getStatus } = await launchBeforeMidnight();
    await triggerRefresh();
    expect(await getStatus()).toBe('expired');
  });
});

test('a failed expiry is repeated at the next refresh', async () => {
  const { phone, getStatus } = await launchBeforeMidnight();
  phone.connection.failNextWrite();
  await passMidnight();
  await returnToForeground();
  expect(await getStatus()).toBe('expired');
});
