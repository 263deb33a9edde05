import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  AREA_CHOICES,
  LARGE_CALCULATION,
  WALL_CALCULATION,
} from '../../../../dev/stories/storyEstimates';
import {
  createReadyQuery,
  createStaticForm,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildCalculation, buildProject } from '../../../../test/records';
import { filterBySurface } from '../../../domain/estimateAreas';
import { parseEstimateForm } from '../../../domain/forms/estimateForm';
import {
  createEstimateFormValues,
  toEstimateFormValues,
} from '../../../domain/forms/estimateFormValues';
import { EstimatorView } from './EstimatorScreen.view';

const settings = { currencyCode: 'EUR', defaultWastePct: 10 };
const calculation = buildCalculation();
const emptyValues = createEstimateFormValues(settings, null, null);
const typedValues = toEstimateFormValues(settings, null, calculation);
const projectForm = createStaticForm(
  toEstimateFormValues(settings, buildProject(), WALL_CALCULATION),
);

export default {
  component: EstimatorView,
  args: {
    form: createStaticForm(emptyValues),
    selection: { query: createReadyQuery([]), selected: [] },
    recentTiles: [],
    onAddRoom: noop,
    onCalculate: noop,
    onBack: noop,
  },
} satisfies Meta<typeof EstimatorView>;

type Story = StoryObj<typeof EstimatorView>;

export const New: Story = {};

export const Typical: Story = {
  args: {
    form: createStaticForm(typedValues),
    recentTiles: [calculation.inputs],
    rateSourceLabel: 'Bath',
  },
};

export const FromProject: Story = {
  args: {
    form: projectForm,
    selection: {
      query: createReadyQuery(AREA_CHOICES),
      selected: filterBySurface(AREA_CHOICES, 'wall'),
    },
  },
};

export const ProjectWithoutAreas: Story = { args: { form: projectForm } };

export const Loading: Story = {
  args: {
    form: projectForm,
    selection: { query: LOADING_QUERY, selected: [] },
  },
};

export const ReadError: Story = {
  args: { form: projectForm, selection: { query: ERROR_QUERY, selected: [] } },
};

export const FieldErrors: Story = {
  args: {
    form: createStaticForm(
      { ...emptyValues, length: '0', boxPriceMinor: '1,250', wastePct: '60' },
      parseEstimateForm,
    ),
  },
};

export const LongText: Story = {
  args: {
    form: createStaticForm({
      ...toEstimateFormValues(settings, null, LARGE_CALCULATION),
      tileLengthMm: '20',
    }),
    original: LARGE_CALCULATION,
    recentTiles: [LARGE_CALCULATION.inputs],
    rateSourceLabel: LONG_NAME,
  },
};
