export {
  checkBoxShortage,
  listLayoutAdvice,
  type LayoutAdvice,
} from './advice';
export {
  DEFAULT_LAYOUT_SETTINGS,
  moveOrigin,
  planAreaLayout,
  type AreaLayout,
} from './areaLayout';
export { listChalkLines, type ChalkLine } from './chalkLines';
export {
  createLayoutDrawing,
  type CutLabel,
  type LayoutDrawing,
} from './drawing';
export { findBestLayout } from './findBestLayout';
export {
  describeChalkLine,
  describeNotches,
  describeSharedTile,
  formatChalkDistance,
  formatCutMm,
  formatCutSize,
  formatLayoutText,
} from './layoutText';
export { planLayout } from './planLayout';
export type * from './types';
export {
  parseKerfMm,
  parsePerimeterGapMm,
  validateLayoutInput,
  type LayoutErrors,
} from './validation';
