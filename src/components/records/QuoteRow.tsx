import type { ReactElement } from 'react';
import { formatDate } from '../../domain/calendarDate';
import { formatMoney } from '../../domain/numberFormat';
import { QUOTE_STATUS_LABELS } from '../../domain/quoteStatus';
import type { QuoteSummary } from '../../domain/types';
import { ListRow } from '../ui/ListRow';
import { QUOTE_STATUS_TONES } from './tones';

interface QuoteRowProps {
  quote: QuoteSummary;
  onOpen: (quoteId: string) => void;
}

export function QuoteRow({ quote, onOpen }: QuoteRowProps): ReactElement {
  return (
    <ListRow
      title={quote.clientName}
      subtitle={`${quote.number}\nValid until ${formatDate(quote.validUntil)}`}
      value={formatMoney(quote.totalMinor, quote.currencyCode)}
      badge={{
        label: QUOTE_STATUS_LABELS[quote.status],
        tone: QUOTE_STATUS_TONES[quote.status],
      }}
      isSample={quote.isSample}
      onPress={() => onOpen(quote.id)}
    />
  );
}
