import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  LARGE_CALCULATION,
  WALL_CALCULATION,
} from '../../../../dev/stories/storyEstimates';
import { LONG_NAME, noop } from '../../../../dev/stories/storyProps';
import { buildCalculation, buildProject } from '../../../../test/records';
import { CalculationDetailView } from './CalculationDetailScreen.view';

export default {
  component: CalculationDetailView,
  args: {
    calculation: WALL_CALCULATION,
    project: buildProject(),
    areMaterialsAdded: false,
    onEdit: noop,
    onRecalculate: noop,
    onPlanLayout: noop,
    onOpenProject: noop,
    onAddMaterials: noop,
    onOpenMaterials: noop,
    onDelete: noop,
    onBack: noop,
  },
} satisfies Meta<typeof CalculationDetailView>;

type Story = StoryObj<typeof CalculationDetailView>;

export const Typical: Story = {};

export const WithoutProject: Story = {
  args: { calculation: buildCalculation({ isSample: true }), project: null },
};

export const MaterialsAdded: Story = { args: { areMaterialsAdded: true } };

export const LongText: Story = {
  args: {
    calculation: LARGE_CALCULATION,
    project: buildProject({ title: LONG_NAME }),
  },
};
