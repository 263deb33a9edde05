import type { ReactElement } from 'react';
import { ShareSheet } from '../../../components/modals/ShareSheet';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import type { QuoteDocument } from '../../../domain/quoteDocument';
import { formatQuoteText } from '../../../domain/quoteText';

interface QuoteShareSheetProps {
  document: QuoteDocument;
  onAddBusiness: () => void;
  onShared: () => void;
  onClose: () => void;
}

export function QuoteShareSheet({
  document,
  onAddBusiness,
  ...sheet
}: QuoteShareSheetProps): ReactElement {
  const businessOffer = (
    <>
      <Notice
        tone="warning"
        message="This quote does not say who it is from."
      />
      <Button
        variant="secondary"
        icon="plus"
        label="Add business name"
        onPress={onAddBusiness}
      />
    </>
  );
  return (
    <ShareSheet
      {...sheet}
      title={`Quote ${document.number}`}
      message={formatQuoteText(document)}
      header={document.businessName ? undefined : businessOffer}
    />
  );
}
