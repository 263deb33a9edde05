import { screen } from '@testing-library/react-native';
import { createPhone, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
} from '../../../../test/userActions';
import { openQuoteList, saveQuote } from './quoteActions';

async function createPhoneWithQuotes(settings = {}) {
  const phone = await createPhone(settings);
  await saveQuote(phone, { clientName: 'Corner Café' });
  await saveQuote(phone, { clientName: 'Mill Bakery', status: 'sent' });
  await saveQuote(phone, { clientName: 'Elm Cottage', status: 'accepted' });
  return phone;
}

function listClients() {
  return screen
    .getAllByRole('button', { name: /Valid until/ })
    .map(
      row =>
        (row.props.accessibilityLabel ?? row.props['aria-label']).split(',')[0],
    );
}

async function createQuote() {
  await pressButton('New quote');
  await fillFields({ 'Client name': 'Ana', Area: '10', 'Labor rate': '30' });
  await pressButton('Save');
}

test('filters by a status, which shows its count', async () => {
  await openQuoteList(await createPhoneWithQuotes());
  await selectOption('Accepted 1');
  expect(listClients()).toEqual(['Elm Cottage']);
});

test('the pending route parameter lists draft and sent quotes', async () => {
  await openScreen(await createPhoneWithQuotes(), 'Tabs', {
    screen: 'Quotes',
    params: { filter: 'pending' },
  });
  expect(listClients()).toEqual(['Mill Bakery', 'Corner Café']);
});

test('searches by client', async () => {
  await openQuoteList(await createPhoneWithQuotes());
  await fillFields({ 'Search client or number': 'cafe' });
  expect(listClients()).toEqual(['Corner Café']);
});

test('Clear resets the search and the filter', async () => {
  await openQuoteList(await createPhoneWithQuotes());
  await selectOption('Declined 0');
  await fillFields({ 'Search client or number': 'cafe' });
  await pressButton('Clear');
  expect(listClients()).toHaveLength(3);
});

test('a stored €550.00 keeps its currency when the setting is JPY', async () => {
  await openQuoteList(await createPhoneWithQuotes({ currencyCode: 'JPY' }));
  await pressButton(/^Corner Café/);
  await pressButton('Edit');
  await pressButton('Save');
  await pressButton('Back');
  expect(
    screen.getByRole('button', { name: /^Corner Café.*€550\.00/s }),
  ).toBeOnTheScreen();
});

test('saving a new quote returns to the list', async () => {
  await openQuoteList(await createPhone());
  await createQuote();
  expect(listClients()).toEqual(['Ana']);
});

test('the quote after a deleted Q-2027-001 is Q-2027-002', async () => {
  await openQuoteList(await createPhone());
  await createQuote();
  await pressButton(/^Ana, Q-2027-001/);
  await pressButton('Delete quote');
  await pressButton('Delete');
  await createQuote();
  expect(
    screen.getByRole('button', { name: /^Ana, Q-2027-002/ }),
  ).toBeOnTheScreen();
});
