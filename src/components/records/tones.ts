import type { ProjectStage, QuoteStatus } from '../../domain/types';
import type { ToneVariant } from '../../theme/colors';

export const PROJECT_STAGE_TONES: Record<ProjectStage, ToneVariant> = {
  site_review: 'neutral',
  measured: 'teal',
  quoted: 'violet',
  scheduled: 'primary',
  in_progress: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

export const QUOTE_STATUS_TONES: Record<QuoteStatus, ToneVariant> = {
  draft: 'neutral',
  sent: 'primary',
  accepted: 'success',
  declined: 'danger',
  expired: 'warning',
};
