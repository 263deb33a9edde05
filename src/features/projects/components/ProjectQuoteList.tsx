import type { ReactElement } from 'react';
import { CalculationRow } from '../../../components/records/CalculationRow';
import { QuoteRow } from '../../../components/records/QuoteRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { GroupHeader } from '../../../components/ui/GroupHeader';
import type { Calculation, QuoteSummary } from '../../../domain/types';

export interface ProjectQuoteActions {
  onCreateQuote: () => void;
  onOpenQuote: (quoteId: string) => void;
  onOpenCalculation: (calculationId: string) => void;
}

interface ProjectQuoteListProps extends ProjectQuoteActions {
  quotes: readonly QuoteSummary[];
  calculations: readonly Calculation[];
}

export function ProjectQuoteList({
  quotes,
  calculations,
  onCreateQuote,
  onOpenQuote,
  onOpenCalculation,
}: ProjectQuoteListProps): ReactElement {
  if (quotes.length === 0 && calculations.length === 0) {
    return (
      <EmptyState
        isInline
        icon="file-document-outline"
        title="No quotes yet"
        message="This project’s quotes and saved estimates appear here."
        actionLabel="Create quote"
        onAction={onCreateQuote}
      />
    );
  }
  return (
    <>
      {quotes.length > 0 && <GroupHeader title="Quotes" />}
      {quotes.map(quote => (
        <QuoteRow key={quote.id} quote={quote} onOpen={onOpenQuote} />
      ))}
      {calculations.length > 0 && <GroupHeader title="Saved estimates" />}
      {calculations.map(calculation => (
        <CalculationRow
          key={calculation.id}
          calculation={calculation}
          onOpen={onOpenCalculation}
        />
      ))}
    </>
  );
}
