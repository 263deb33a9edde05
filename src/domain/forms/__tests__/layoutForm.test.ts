import { buildArea } from '../../../../test/records';
import { DEFAULT_LAYOUT_SETTINGS, EMPTY_DRAFT } from '../../layout';
import {
  parseLayoutForm,
  parseNewAreaForm,
  toLayoutFormValues,
} from '../layoutForm';

const area = buildArea({ name: '', lengthMm: 2405, deductionMm2: 360_000 });
const settings = {
  ...DEFAULT_LAYOUT_SETTINGS,
  tileLengthMm: 1219.2,
  pattern: 'third_offset',
};
const draft = { area, settings, stored: null };

test('unchanged values parse back to the draft', () => {
  expect(parseLayoutForm(toLayoutFormValues(draft), draft)).toMatchObject({
    value: { area: { lengthMm: 2405, deductionMm2: 360_000 }, settings },
  });
});

test('surface and tile errors are reported together', () => {
  const values = { ...toLayoutFormValues(EMPTY_DRAFT), surface: 'wall' };
  expect(parseLayoutForm(values, EMPTY_DRAFT).errors).toEqual({
    length: 'Enter a length',
    width: 'Enter a height',
    tileLengthMm: 'Enter a tile length',
    tileWidthMm: 'Enter a tile width',
  });
});

test("a project's area keeps its stored measurements", () => {
  const stored = { area, title: 'Kitchen', savedLayout: null };
  const values = { ...toLayoutFormValues(draft), length: '' };
  expect(parseLayoutForm(values, { ...draft, stored }).value.area).toBe(area);
});

test('a new area needs a project', () => {
  expect(parseNewAreaForm({ project: null, name: '' }).errors).toEqual({
    project: 'Choose a project',
  });
});
