import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  createReadyQuery,
  LONG_NAME,
  noop,
  STORY_TODAY,
} from '../../../../dev/stories/storyProps';
import {
  buildQuote,
  buildQuoteLine,
  buildService,
  generateTestId,
} from '../../../../test/records';
import {
  buildAreaEstimate,
  QUOTE_PROJECT,
  REFERENCE_QUOTE,
  WALL_AREA,
} from '../../../../test/referenceQuote';
import {
  createQuoteFormValues,
  parseQuoteForm,
  toQuoteFormValues,
  type QuoteFormValues,
} from '../../../domain/forms/quoteForm';
import { planProjectPrefill } from '../../../domain/forms/quotePrefill';
import type { QuoteLine } from '../../../domain/types';
import { QuoteLineSheet } from '../components/QuoteLineSheet';
import { QuoteFormView } from './QuoteFormScreen.view';

export default {
  component: QuoteFormView,
  args: {
    title: 'New quote',
    servicesQuery: createReadyQuery([buildService()]),
    onPickProject: noop,
    onPickService: noop,
    onCreateService: noop,
    onToggleEstimate: noop,
    onRevert: noop,
  },
} satisfies Meta<typeof QuoteFormView>;

type Story = StoryObj<typeof QuoteFormView>;

const emptyValues = createQuoteFormValues(
  { currencyCode: 'EUR', defaultTaxPct: 20 },
  STORY_TODAY,
);
const values: QuoteFormValues = {
  ...toQuoteFormValues(REFERENCE_QUOTE, QUOTE_PROJECT),
  storedStatus: null,
};
const unpricedProject = {
  ...QUOTE_PROJECT,
  estimates: [
    buildAreaEstimate('Walls', WALL_AREA, { groutBagPriceMinor: null }),
  ],
};

function createLineStory(line?: QuoteLine): Story {
  return {
    args: createFormProps(emptyValues),
    render: args => (
      <>
        <QuoteFormView {...args} />
        <QuoteLineSheet
          line={line}
          currencyCode="EUR"
          onSubmit={noop}
          onRemove={noop}
          onClose={noop}
        />
      </>
    ),
  };
}

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = { args: createFormProps(values) };

export const MissingPrice: Story = {
  args: createFormProps(
    {
      ...emptyValues,
      ...planProjectPrefill(emptyValues, unpricedProject, generateTestId)
        .changes,
    },
    parseQuoteForm,
  ),
};

export const Locked: Story = {
  args: {
    ...createFormProps(
      toQuoteFormValues(
        buildQuote({ status: 'accepted', depositPct: 30 }),
        null,
      ),
    ),
    title: 'Edit quote',
  },
};

export const LongText: Story = {
  args: createFormProps(
    toQuoteFormValues(
      buildQuote({
        status: 'sent',
        clientName: LONG_NAME,
        serviceName: LONG_NAME,
        areaM2: 99_999.99,
        laborRateMinor: 999_999_999,
        lines: [
          buildQuoteLine({
            description: LONG_NAME,
            unitPriceMinor: -999_999_999,
          }),
        ],
      }),
      null,
    ),
  ),
};

export const FieldErrors: Story = {
  args: createFormProps(
    {
      ...emptyValues,
      laborRateMinor: '1,250',
      discountPct: '120',
      validUntil: '2027-01-01',
    },
    parseQuoteForm,
  ),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};

export const NewLine = createLineStory();

export const EditLine = createLineStory(REFERENCE_QUOTE.lines[2]);
