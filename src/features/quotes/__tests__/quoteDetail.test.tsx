import { screen } from '@testing-library/react-native';
import { buildBusinessProfile, buildQuoteLine } from '../../../../test/records';
import { PROJECT } from '../../../../test/referenceQuote';
import { createPhone, openScreen } from '../../../../test/renderApp';
import { TODAY } from '../../../../test/testDependencies';
import { fillFields, pressButton } from '../../../../test/userActions';
import { createPhoneWithProject, openQuote, saveQuote } from './quoteActions';

async function shareQuote() {
  await pressButton('Share');
  await pressButton('Share text');
}

async function readNewestQuote({ repository }) {
  const { rows } = await repository.quotes.list();
  return repository.quotes.get(rows[0].id);
}

test('shows the business details and terms', async () => {
  const phone = await createPhone();
  await phone.repository.company.saveProfile(buildBusinessProfile());
  await openScreen(phone, 'QuoteDetail', { quoteId: await saveQuote(phone) });
  expect(screen.getByText('True Line Tiling')).toBeOnTheScreen();
  expect(
    screen.getByText('The balance is due on completion.'),
  ).toBeOnTheScreen();
});

test('warns about a draft whose validity has passed', async () => {
  await openQuote({ issueDate: '2027-01-01', validUntil: '2027-01-11' });
  expect(
    screen.getByText(/^The valid-until date has passed/),
  ).toBeOnTheScreen();
});

describe('status moves', () => {
  test.each([
    ['draft', 'Mark sent', 'quoted'],
    ['sent', 'Mark accepted', 'scheduled'],
  ])('from %s, "%s" offers the %s stage', async (status, label, stage) => {
    const { phone } = await openQuote({ status, projectId: PROJECT.id });
    await pressButton(label);
    await pressButton('Move');
    expect(await phone.repository.projects.get(PROJECT.id)).toMatchObject({
      stage,
    });
  });

  test.each([
    ['Revert', 'draft'],
    ['Cancel', 'accepted'],
  ])(
    'answering "%s" to a revert leaves the status %s',
    async (answer, status) => {
      const { readQuote } = await openQuote({ status: 'accepted' });
      await pressButton('Revert to draft');
      await pressButton(answer);
      expect(await readQuote()).toMatchObject({ status });
    },
  );

  test('a declined quote offers none', async () => {
    await openQuote({ status: 'sent' });
    await pressButton('Mark declined');
    await pressButton('Mark declined');
    expect(screen.queryByRole('button', { name: /^(Mark|Revert)/ })).toBeNull();
  });

  test('a failed write shows the save error', async () => {
    const { phone } = await openQuote();
    phone.connection.failNextWrite();
    await pressButton('Mark sent');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });
});

describe('Duplicate', () => {
  test('saves a draft with a new number and fresh dates', async () => {
    const { phone } = await openQuote({
      status: 'expired',
      issueDate: '2027-01-01',
      validUntil: '2027-01-05',
      lines: [buildQuoteLine()],
    });
    await pressButton('Duplicate');
    expect(await readNewestQuote(phone)).toMatchObject({
      number: 'Q-2027-002',
      status: 'draft',
      issueDate: TODAY,
      validUntil: '2027-02-11',
      lines: [{ description: 'Remove old tile' }],
    });
  });

  test('opens the duplicate, which can be duplicated again', async () => {
    await openQuote();
    await pressButton('Duplicate');
    await pressButton('Duplicate');
    expect(
      screen.getByRole('heading', { name: 'Q-2027-003' }),
    ).toBeOnTheScreen();
  });

  test("makes a sample the user's own", async () => {
    const phone = await createPhone();
    await phone.repository.loadSamples({ today: TODAY, currencyCode: 'EUR' });
    const sample = await readNewestQuote(phone);
    await openScreen(phone, 'QuoteDetail', { quoteId: sample.id });
    await pressButton('Duplicate');
    expect(await readNewestQuote(phone)).toMatchObject({
      number: 'Q-2027-001',
      isSample: false,
    });
  });
});

describe('Share', () => {
  test("omits the project's notes", async () => {
    const { phone } = await openQuote({ projectId: PROJECT.id });
    await shareQuote();
    expect(phone.shareText.mock.calls[0][0].message).not.toContain(
      PROJECT.notes,
    );
  });

  test('offers to mark a draft as sent, then offers the stage', async () => {
    await openQuote({ projectId: PROJECT.id });
    await shareQuote();
    await pressButton('Mark sent');
    expect(screen.getByText('Move to Quoted?')).toBeOnTheScreen();
  });

  test('asks nothing about a sent quote', async () => {
    await openQuote({ status: 'sent' });
    await shareQuote();
    expect(screen.queryByText('Mark as sent?')).toBeNull();
  });

  test('returns to the preview after the business name is added', async () => {
    const { phone } = await openQuote();
    await pressButton('Share');
    await pressButton('Add business name');
    await fillFields({ 'Business name': 'True Line Tiling' });
    await pressButton('Save');
    await pressButton('Share text');
    expect(phone.shareText.mock.calls[0][0].message).toMatch(
      /^True Line Tiling\n\nQUOTE/,
    );
  });
});

test('opening the project returns to the one that the quote was opened from', async () => {
  const phone = await createPhoneWithProject();
  await saveQuote(phone, { projectId: PROJECT.id });
  await openScreen(phone, 'ProjectDetail', {
    projectId: PROJECT.id,
    tab: 'quotes',
  });
  await pressButton(/Q-2027-001/);
  await pressButton(/^Project, /);
  await pressButton('Back');
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
});
