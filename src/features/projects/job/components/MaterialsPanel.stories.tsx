import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { MATERIALS } from '../../../../../dev/stories/jobRecords';
import { PanelFrame } from '../../../../../dev/stories/PanelFrame';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../../dev/stories/storyProps';
import { buildMaterialSummary } from '../../../../../test/records';
import type { MaterialSupply } from '../../../../domain/material';
import type { MaterialSummary } from '../../../../domain/types';
import { MaterialsPanelView } from './MaterialsPanel.view';

export default {
  component: MaterialsPanelView,
  args: {
    onAdd: noop,
    onAddFromEstimate: noop,
    onOpen: noop,
    onOrderShortfall: noop,
  },
  render: args => (
    <PanelFrame>
      <MaterialsPanelView {...args} />
    </PanelFrame>
  ),
} satisfies Meta<typeof MaterialsPanelView>;

type Story = StoryObj<typeof MaterialsPanelView>;

function toSupply(
  material: MaterialSummary,
  quantityPlanned = 0,
): MaterialSupply {
  const quantityPlaced = material.quantityOrdered - quantityPlanned;
  return { ...material, quantityPlanned, quantityPlaced };
}

export const Typical: Story = {
  args: {
    query: createReadyQuery(MATERIALS.map(material => toSupply(material))),
  },
};

export const Planned: Story = {
  args: {
    query: createReadyQuery([
      toSupply(buildMaterialSummary({ quantityOrdered: 10 }), 10),
      toSupply(buildMaterialSummary({ quantityOrdered: 7 }), 3),
    ]),
  },
};

export const LongText: Story = {
  args: {
    query: createReadyQuery(
      [
        buildMaterialSummary({
          name: LONG_NAME,
          quantityNeeded: 999_999.99,
          quantityOrdered: 400_000,
          quantityDelivered: 120_000,
          unitPriceMinor: 999_999_999,
        }),
        buildMaterialSummary({ currencyCode: 'JPY' }),
      ].map(material => toSupply(material)),
    ),
  },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
