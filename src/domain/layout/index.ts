export {
  checkBoxShortage,
  listLayoutAdvice,
  type LayoutAdvice,
} from './advice';
export {
  DEFAULT_LAYOUT_SETTINGS,
  isSlowToPlan,
  moveOrigin,
  planAreaLayout,
  toLayoutInput,
  type AreaLayout,
  type AreaLayoutResult,
} from './areaLayout';
export { listChalkLines, type ChalkLine } from './chalkLines';
export {
  describeNotches,
  describeSharedTile,
  formatCutMm,
  formatCutSize,
} from './cutText';
export { createLayoutDrawing } from './drawing';
export { findBestLayout } from './findBestLayout';
export { PHASE_COUNTS } from './grid';
export { listJoints, type SegmentMm } from './joints';
export {
  describeChalkLine,
  describeChalkUse,
  describeCounts,
  describeDrawing,
  formatChalkDistance,
  formatLayoutText,
} from './layoutText';
export {
  checkEstimateBoxes,
  createEstimateDraft,
  EMPTY_DRAFT,
  findLatestEstimate,
  isDraftChanged,
  isSameSettings,
  isSameTile,
  toStoredDraft,
  type LayoutDraft,
  type PlannedArea,
  type PlannedDraft,
  type StoredArea,
} from './layoutDraft';
export { planLayout } from './planLayout';
export type * from './types';
export {
  parseKerfMm,
  parsePerimeterGapMm,
  validateLayoutInput,
  type LayoutErrors,
} from './validation';
