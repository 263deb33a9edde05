import type { DocumentItem, DocumentRow, QuoteDocument } from './quoteDocument';
import { isolateText } from './textDirection';

function formatRow({ label, value }: DocumentRow): string {
  return `${label}: ${value}`;
}

function formatItem(item: DocumentItem): string[] {
  const heading = `• ${isolateText(item.label)}`;
  if (item.calculation === '') {
    return [`${heading}: ${item.value}`];
  }
  const details = [`${item.calculation} = ${item.value}`, item.note];
  return [heading, ...details.filter(Boolean).map(detail => `   ${detail}`)];
}

/** Short lines with no padded columns, because messaging apps use a proportional font. */
export function formatQuoteText(document: QuoteDocument): string {
  const { summary, terms } = document;
  const paragraphs = [
    [document.businessName, document.businessContact],
    [
      `QUOTE ${document.number}`,
      `For: ${document.clientName}`,
      ...document.facts.map(formatRow),
    ],
    document.items.flatMap(formatItem),
    [...summary.steps.map(formatRow), `TOTAL: ${summary.total}`],
    summary.payments.map(formatRow),
    terms ? ['Terms', terms] : [],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
