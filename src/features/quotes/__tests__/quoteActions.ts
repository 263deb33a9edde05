import { screen } from '@testing-library/react-native';
import { buildQuote } from '../../../../test/records';
import { PROJECT, QUOTE_PROJECT } from '../../../../test/referenceQuote';
import { createPhone, launchApp, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/userActions';

export async function createPhoneWithProject(estimates = [], settings = {}) {
  const phone = await createPhone(settings);
  await phone.repository.projects.save(PROJECT);
  for (const area of QUOTE_PROJECT.areas) {
    await phone.repository.areas.save(area);
  }
  for (const estimate of estimates) {
    await phone.repository.calculations.save(estimate);
  }
  return phone;
}

/** Reaches any status through the moves that the repository allows. */
export async function saveQuote(phone, overrides = {}) {
  const quote = buildQuote(overrides);
  const status = quote.status === 'draft' ? 'draft' : 'sent';
  await phone.repository.quotes.save({ ...quote, status });
  await phone.repository.quotes.setStatus(quote.id, quote.status);
  return quote.id;
}

export async function openQuote(overrides = {}, screenName = 'QuoteDetail') {
  const phone = await createPhoneWithProject();
  const quoteId = await saveQuote(phone, overrides);
  await openScreen(phone, screenName, { quoteId });
  return { phone, readQuote: () => phone.repository.quotes.get(quoteId) };
}

export async function openQuoteList(phone) {
  await launchApp(phone);
  await selectTab('Quotes');
}

export async function addLine(
  description: string,
  amount: string,
  kind = 'Charge',
) {
  await pressButton('Add line');
  await fillFields({ Description: description, Amount: amount });
  await selectOption(kind);
  await pressButton('Add');
}

export function expectTotal(amount: string) {
  expect(screen.getByLabelText(`Total, ${amount}`)).toBeOnTheScreen();
}

export function expectValue(label: string, text: string) {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
}
