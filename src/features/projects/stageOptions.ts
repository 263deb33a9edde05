import { toOptions } from '../../components/ui/option';
import { PROJECT_STAGE_LABELS } from '../../domain/project';
import { PROJECT_STAGES } from '../../domain/types';

export const STAGE_OPTIONS = toOptions(PROJECT_STAGES, PROJECT_STAGE_LABELS);
