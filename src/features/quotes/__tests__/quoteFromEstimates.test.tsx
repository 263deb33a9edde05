import { screen } from '@testing-library/react-native';
import { buildCalculation, buildService } from '../../../../test/records';
import {
  buildAreaEstimate,
  FLOOR_ESTIMATE,
  PROJECT,
  REFERENCE_QUOTE,
  WALL_AREA,
  WALL_ESTIMATE,
} from '../../../../test/referenceQuote';
import { openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../../../../test/userActions';
import {
  addLine,
  createPhoneWithProject,
  expectTotal,
  expectValue,
  saveQuote,
} from './quoteActions';

async function openFromProject(...estimates) {
  const phone = await createPhoneWithProject(estimates);
  await phone.repository.services.save(buildService());
  await openScreen(phone, 'QuoteForm', { projectId: PROJECT.id });
  return phone;
}

const UNPRICED_GROUT = buildAreaEstimate('Walls', WALL_AREA, {
  groutBagPriceMinor: null,
});

test('the reference job is shared with a total of 3,237.25', async () => {
  const phone = await openFromProject(WALL_ESTIMATE, FLOOR_ESTIMATE);
  await addLine('Remove old tile', '380');
  await pressButton('Add discount');
  await pressButton('Add deposit');
  await fillFields({ Discount: '5', 'Tax rate': '20', Deposit: '30' });
  await pressButton('Save');
  expectTotal('€3,237.25');
  await pressButton('Share');
  await pressButton('Share text');
  expect(phone.shareText.mock.calls[0][0].message).toContain(
    'TOTAL: €3,237.25\n\nDeposit 30%: €971.18',
  );
});

test('a project without estimates prefills its measured area', async () => {
  await openFromProject();
  expectValue('Area', '33.98');
});

test('a service picked afterwards does not bill the estimated area again', async () => {
  await openFromProject(WALL_ESTIMATE, FLOOR_ESTIMATE);
  await pressButton(/^Service, /);
  await selectOption(/^Floor tiling/);
  expectTotal('€2,459.70');
});

test('unticking an estimate returns its area to the rates', async () => {
  await openFromProject(WALL_ESTIMATE, FLOOR_ESTIMATE);
  await toggleCheckbox(/^Floors/);
  expectValue('Area', '15.90');
  expectTotal('€1,329.60');
});

test('a typed area that includes estimated work is a field error', async () => {
  await openFromProject(WALL_ESTIMATE);
  await fillFields({ Area: '33.98', 'Labor rate': '30' });
  await pressButton('Save');
  expect(screen.getByText(/^Enter at most 15.90 m²/)).toBeOnTheScreen();
});

test('ticking an older estimate of an area replaces the newer one', async () => {
  await openFromProject(WALL_ESTIMATE, buildAreaEstimate('Cheaper', WALL_AREA));
  await toggleCheckbox(/^Walls/);
  await pressButton('Replace');
  expectTotal('€1,329.60');
});

test.each([
  ['Replace', '€792.00'],
  ['Keep both', '€1,584.00'],
])(
  'answering %s for a second estimate of one typed size totals %s',
  async (answer, expected) => {
    await openFromProject(
      buildCalculation({ label: 'First', projectId: PROJECT.id }),
      buildCalculation({ label: 'Second', projectId: PROJECT.id }),
    );
    await toggleCheckbox(/^First/);
    await pressButton(answer);
    expectTotal(expected);
  },
);

describe.each([
  ['deleted', calculations => calculations.remove(WALL_ESTIMATE.id)],
  [
    'unlinked',
    calculations => calculations.save({ ...WALL_ESTIMATE, projectId: null }),
  ],
])('a saved quote whose estimate was %s', (_state, changeEstimate) => {
  beforeEach(async () => {
    const phone = await createPhoneWithProject([
      WALL_ESTIMATE,
      FLOOR_ESTIMATE,
      buildAreaEstimate('Newer', WALL_AREA, { laborRateMinor: 4500 }),
    ]);
    const quoteId = await saveQuote(phone, REFERENCE_QUOTE);
    await changeEstimate(phone.repository.calculations);
    await openScreen(phone, 'QuoteForm', { quoteId });
  });

  test('replaces its lines with a newer estimate of the area', async () => {
    await toggleCheckbox(/^Newer/);
    await pressButton('Replace');
    expectTotal('€3,237.25');
  });

  test('leaves its area out of the rates', async () => {
    await toggleCheckbox(/^Floors/);
    expectValue('Area', '15.90');
  });
});

test('a missing price blocks the save', async () => {
  await openFromProject(UNPRICED_GROUT);
  await pressButton('Save');
  expect(
    screen.getByText('Enter a price for Wall grout, or remove that line'),
  ).toBeOnTheScreen();
});

test('a missing price can be entered as 0', async () => {
  await openFromProject(UNPRICED_GROUT, FLOOR_ESTIMATE);
  await pressButton('Wall grout, 1 bag, No price entered');
  await fillFields({ 'Unit price': '0' });
  await pressButton('Done');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Q-2027-001' })).toBeOnTheScreen();
});
