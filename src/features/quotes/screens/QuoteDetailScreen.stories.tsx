import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import {
  buildBusinessProfile,
  buildProject,
  buildQuote,
  buildQuoteLine,
} from '../../../../test/records';
import { PROJECT, REFERENCE_QUOTE } from '../../../../test/referenceQuote';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import {
  createQuoteDocument,
  type QuoteRecords,
} from '../../../domain/quoteDocument';
import type { QueryState } from '../../../hooks/useQuery';
import { QuoteShareSheet } from '../components/QuoteShareSheet';
import { QuoteDetailView } from './QuoteDetailScreen.view';

export default {
  component: QuoteDetailView,
  args: {
    onBack: noop,
    onEdit: noop,
    onShare: noop,
    onChangeStatus: noop,
    onOpenProject: noop,
    onDuplicate: noop,
    onDelete: noop,
  },
} satisfies Meta<typeof QuoteDetailView>;

type Story = StoryObj<typeof QuoteDetailView>;

function createStory(overrides: Partial<QuoteRecords>): Story {
  const records = {
    quote: REFERENCE_QUOTE,
    project: PROJECT,
    profile: buildBusinessProfile(),
    ...overrides,
  };
  const { quote, project } = records;
  return { args: { quote, project, document: createQuoteDocument(records) } };
}

function createShareStory(overrides: Partial<QuoteRecords>): Story {
  return {
    ...createStory(overrides),
    render: args => (
      <>
        <QuoteDetailView {...args} />
        <QuoteShareSheet
          document={args.document}
          onAddBusiness={noop}
          onShared={noop}
          onClose={noop}
        />
      </>
    ),
  };
}

function createPendingStory(query: QueryState<null>): Story {
  return {
    render: () => (
      <RecordBoundary title="Quote" onBack={noop} query={query}>
        {() => null}
      </RecordBoundary>
    ),
  };
}

export const Typical = createStory({
  quote: { ...REFERENCE_QUOTE, status: 'sent' },
});

export const Draft = createStory({
  quote: buildQuote(),
  project: null,
  profile: null,
});

export const LapsedDraft = createStory({
  quote: buildQuote({ issueDate: '2026-12-01', validUntil: '2026-12-31' }),
});

export const Accepted = createStory({
  quote: buildQuote({
    status: 'accepted',
    serviceName: 'Floor tiling',
    lines: [
      buildQuoteLine({
        description: 'Client clears the room',
        unitPriceMinor: -9000,
      }),
    ],
  }),
});

export const Declined = createStory({
  quote: buildQuote({ status: 'declined', isSample: true }),
});

export const LongText = createStory({
  quote: buildQuote({
    clientName: LONG_NAME,
    taxLabel: LONG_NAME,
    depositPct: 33.333,
    lines: [
      buildQuoteLine({
        description: LONG_NAME,
        quantity: 9999.99,
        unit: 'm',
        unitPriceMinor: 999_999_999,
      }),
    ],
  }),
  project: buildProject({ title: LONG_NAME, siteAddress: LONG_NAME }),
  profile: buildBusinessProfile({ name: LONG_NAME, quoteTerms: LONG_TEXT }),
});

export const Share = createShareStory({});

export const ShareWithoutBusiness = createShareStory({
  quote: buildQuote(),
  profile: null,
});

export const Loading = createPendingStory(LOADING_QUERY);

export const ReadError = createPendingStory(ERROR_QUERY);
