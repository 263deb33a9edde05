import { act, screen } from '@testing-library/react-native';
import { buildQuoteLine, buildService } from '../../../../test/records';
import { PROJECT } from '../../../../test/referenceQuote';
import { openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pickDate,
  pressButton,
  selectOption,
} from '../../../../test/userActions';
import {
  addLine,
  createPhoneWithProject,
  expectTotal,
  expectValue,
  openQuote,
} from './quoteActions';

async function openNewQuote(settings = {}) {
  const phone = await createPhoneWithProject([], settings);
  await phone.repository.services.save(buildService());
  await phone.repository.services.save(
    buildService({ name: 'Mosaic', isActive: false }),
  );
  await openScreen(phone, 'QuoteForm');
  return phone;
}

async function pickOption(label: string, option: RegExp) {
  await pressButton(new RegExp(`^${label}, `));
  await selectOption(option);
}

describe('live totals', () => {
  test('need no client name', async () => {
    await openNewQuote();
    await fillFields({
      Area: '10',
      'Labor rate': '30',
      'Material rate': '20',
      'Tax rate': '10',
    });
    expectTotal('€550.00');
  });

  test('read "123,00" as 123.00', async () => {
    await openNewQuote();
    await addLine('Trim', '123,00');
    expectTotal('€123.00');
  });

  test('show 8 in JPY as ¥8', async () => {
    await openNewQuote({ currencyCode: 'JPY' });
    await addLine('Trim', '8');
    expectTotal('¥8');
  });

  test('subtract a credit from a charge', async () => {
    await openNewQuote();
    await addLine('Removal', '200');
    await addLine('Own tile', '50', 'Credit');
    expectTotal('€150.00');
  });
});

describe('lines', () => {
  test('take a quantity and unit on request', async () => {
    await openNewQuote();
    await pressButton('Add line');
    await pressButton('Add quantity and unit');
    await fillFields({
      Description: 'Trim',
      Quantity: '2.25',
      Unit: 'm',
      'Unit price': '64.22',
    });
    await pressButton('Add');
    expect(
      screen.getByRole('button', { name: 'Trim, 2.25 m × €64.22, €144.50' }),
    ).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openQuote({ lines: [buildQuoteLine()] }, 'QuoteForm');
    await pressButton(/^Remove old tile/);
    await pressButton('Remove');
    expectTotal('€550.00');
  });

  test('stop at 200', async () => {
    await openQuote(
      { lines: Array.from({ length: 200 }, () => buildQuoteLine()) },
      'QuoteForm',
    );
    expect(
      screen.getByText('A quote holds at most 200 lines'),
    ).toBeOnTheScreen();
  });

  test('show an error when credits exceed charges', async () => {
    await openNewQuote();
    await addLine('Own tile', '50', 'Credit');
    await pressButton('Save');
    expect(
      screen.getByText(/^Credits are more than the charges/),
    ).toBeOnTheScreen();
  });
});

describe('the project link', () => {
  test('fills the client and area', async () => {
    await openNewQuote();
    await pickOption('Project', /^Bath and kitchen/);
    expectValue('Client name', 'Harbour Lettings');
    expectValue('Area', '33.98');
  });

  test.each([
    ['Keep mine', 'Ana'],
    ['Replace', 'Harbour Lettings'],
  ])(
    'asks about a typed client, and "%s" leaves %s',
    async (answer, expected) => {
      await openNewQuote();
      await fillFields({ 'Client name': 'Ana' });
      await pickOption('Project', /^Bath and kitchen/);
      await pressButton(answer);
      expectValue('Client name', expected);
    },
  );
});

describe('the service pick', () => {
  test('fills the rates', async () => {
    await openNewQuote();
    await pickOption('Service', /^Floor tiling/);
    expectValue('Labor rate', '30.00');
    expectValue('Material rate', '20.00');
  });

  test('omits inactive services', async () => {
    await openNewQuote();
    await pressButton(/^Service, /);
    expect(screen.queryByText('Mosaic')).toBeNull();
  });

  test('asks before it replaces a typed rate', async () => {
    await openNewQuote();
    await fillFields({ 'Labor rate': '42' });
    await pickOption('Service', /^Floor tiling/);
    await pressButton('Keep mine');
    expectValue('Labor rate', '42');
  });
});

describe('the status', () => {
  test('of a new quote is draft or sent', async () => {
    await openNewQuote();
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('stays sent on save when the quote was valid until yesterday', async () => {
    const phone = await openNewQuote();
    await fillFields({ 'Client name': 'Ana', Area: '10', 'Labor rate': '30' });
    await selectOption('Sent');
    await pickDate('Issue date', '2027-01-04');
    await pickDate('Valid until', '2027-01-11');
    await pressButton('Save');
    expect((await phone.repository.quotes.list()).rows).toMatchObject([
      { status: 'sent', validUntil: '2027-01-11' },
    ]);
  });

  test('offers the next project stage when saved as accepted', async () => {
    await openQuote({ status: 'sent', projectId: PROJECT.id }, 'QuoteForm');
    await selectOption('Accepted');
    await pressButton('Save');
    expect(screen.getByText('Move to Scheduled?')).toBeOnTheScreen();
  });

  test('offers no stage when it is unchanged', async () => {
    await openQuote({ status: 'sent', projectId: PROJECT.id }, 'QuoteForm');
    await pressButton('Save');
    expect(screen.queryByText(/^Move to/)).toBeNull();
  });

  test('keeps an expiry that happened while the form was open', async () => {
    const { phone, readQuote } = await openQuote(
      { status: 'sent' },
      'QuoteForm',
    );
    await act(() => phone.repository.quotes.expireSentQuotes('2027-03-01'));
    await fillFields({ 'Client name': 'Ana' });
    await pressButton('Save');
    expect(await readQuote()).toMatchObject({
      clientName: 'Ana',
      status: 'expired',
    });
  });
});

describe('an accepted quote', () => {
  test('has read-only amounts', async () => {
    await openQuote({ status: 'accepted' }, 'QuoteForm');
    for (const label of ['Area', 'Labor rate', 'Material rate', 'Tax rate']) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
    expect(screen.queryByText('Add line')).toBeNull();
  });

  test('saves a corrected client name', async () => {
    const { readQuote } = await openQuote({ status: 'accepted' }, 'QuoteForm');
    await fillFields({ 'Client name': 'Ana' });
    await pressButton('Save');
    expect(await readQuote()).toMatchObject({
      clientName: 'Ana',
      status: 'accepted',
    });
  });

  test('saves new amounts after it is reverted', async () => {
    const { readQuote } = await openQuote({ status: 'accepted' }, 'QuoteForm');
    await pressButton('Revert to draft');
    await pressButton('Revert');
    await fillFields({ Area: '12' });
    await pressButton('Save');
    expect(await readQuote()).toMatchObject({ areaM2: 12, status: 'draft' });
  });
});
