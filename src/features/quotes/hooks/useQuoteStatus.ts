import { useDialogs } from '../../../contexts/DialogContext';
import type { Quote, QuoteStatus } from '../../../domain/types';
import { useAction } from '../../../hooks/useAction';
import { useLock } from '../../../hooks/useLock';
import { useStageOffer } from '../../../hooks/useStageOffer';

type LinkedQuote = Pick<Quote, 'id' | 'projectId'>;

const FINAL_STATUS_MESSAGE =
  'This status is final. To offer the work again, duplicate the quote.';

const CONFIRMATIONS = {
  draft: {
    title: 'Revert to draft?',
    message:
      'The client accepted these amounts. As a draft they can be changed, and the quote has to be sent again.',
    confirmLabel: 'Revert',
  },
  sent: null,
  accepted: null,
  declined: {
    title: 'Mark as declined?',
    message: FINAL_STATUS_MESSAGE,
    confirmLabel: 'Mark declined',
  },
  expired: {
    title: 'Mark as expired?',
    message: FINAL_STATUS_MESSAGE,
    confirmLabel: 'Mark expired',
  },
};

interface QuoteStatusActions {
  /** Confirms a move that is final or unlocks the amounts, saves it, then offers the stage. */
  changeStatus: (
    quote: LinkedQuote,
    status: QuoteStatus,
    onChanged?: () => void,
  ) => Promise<void>;
  offerStage: (projectId: string | null, status: QuoteStatus) => void;
}

export function useQuoteStatus(): QuoteStatusActions {
  const { confirm } = useDialogs();
  const runAction = useAction();
  const runLocked = useLock();
  const offerProjectStage = useStageOffer();

  function offerStage(projectId: string | null, status: QuoteStatus): void {
    if (status === 'sent' || status === 'accepted') {
      void offerProjectStage(
        projectId,
        status === 'sent' ? 'quoted' : 'scheduled',
      );
    }
  }

  return {
    offerStage,
    changeStatus: ({ id, projectId }, status, onChanged) =>
      runLocked(async () => {
        const confirmation = CONFIRMATIONS[status];
        if (confirmation && !(await confirm(confirmation))) {
          return;
        }
        await runAction(
          ({ quotes }) => quotes.setStatus(id, status),
          () => {
            onChanged?.();
            offerStage(projectId, status);
          },
        );
      }),
  };
}
