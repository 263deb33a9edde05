import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import {
  buildArea,
  buildCalculation,
  buildCutout,
  buildProject,
  buildQuoteSummary,
  buildRoom,
} from '../../../../test/records';
import type { ProjectDetail } from '../readProjectDetail';
import { ProjectDetailView } from './ProjectDetailScreen.view';

export default {
  component: ProjectDetailView,
  args: {
    tab: 'areas',
    jobPanel: null,
    areaActions: {
      onAddRoom: noop,
      onAddArea: noop,
      onOpenArea: noop,
      onOpenRoomMenu: noop,
    },
    quoteActions: {
      onCreateQuote: noop,
      onOpenQuote: noop,
      onOpenCalculation: noop,
    },
    onTabChange: noop,
    onStageChange: noop,
    onEdit: noop,
    onEstimate: noop,
    onCreateForClient: noop,
    onDelete: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ProjectDetailView>;

type Story = StoryObj<typeof ProjectDetailView>;

const emptyDetail: ProjectDetail = {
  project: buildProject(),
  measurements: { rooms: [], areas: [], plannedAreaIds: [] },
  quotes: [],
  calculations: [],
  counts: {
    areaCount: 0,
    layoutCount: 0,
    materialCount: 0,
    taskCount: 0,
    orderCount: 0,
    quoteCount: 0,
    calculationCount: 0,
    inquiryCount: 0,
  },
};

const bathroom = buildRoom();
const wall = { roomId: bathroom.id, surface: 'wall', widthMm: 2400 } as const;
const kitchen = buildArea({
  lengthMm: 3600,
  widthMm: 3900,
  cutouts: [
    buildCutout({
      kind: 'corner',
      xMm: 1800,
      yMm: 2400,
      lengthMm: 1800,
      widthMm: 1500,
    }),
  ],
});

const detail: ProjectDetail = {
  project: buildProject({
    title: 'Bath and kitchen',
    clientPhone: '+1 202 555 0142',
    clientEmail: 'office@example.com',
    stage: 'quoted',
    startDate: '2027-02-15',
    targetDate: '2027-02-19',
    notes: 'The key is with the neighbor.',
  }),
  measurements: {
    rooms: [bathroom],
    areas: [
      buildArea({
        roomId: bathroom.id,
        name: 'Floor',
        lengthMm: 2400,
        widthMm: 1900,
      }),
      buildArea({ ...wall, name: 'Wall A', lengthMm: 2400 }),
      buildArea({
        ...wall,
        name: 'Wall B',
        lengthMm: 1900,
        cutouts: [buildCutout()],
      }),
      kitchen,
    ],
    plannedAreaIds: [kitchen.id],
  },
  quotes: [buildQuoteSummary({ status: 'sent' })],
  calculations: [buildCalculation()],
  counts: {
    ...emptyDetail.counts,
    areaCount: 4,
    materialCount: 4,
    taskCount: 5,
    orderCount: 2,
    quoteCount: 1,
  },
};

export const Typical: Story = { args: { query: createReadyQuery(detail) } };

export const Quotes: Story = { args: { ...Typical.args, tab: 'quotes' } };

export const Empty: Story = { args: { query: createReadyQuery(emptyDetail) } };

export const NoQuotes: Story = { args: { ...Empty.args, tab: 'quotes' } };

export const LongText: Story = {
  args: {
    query: createReadyQuery({
      ...detail,
      project: {
        ...detail.project,
        title: LONG_NAME,
        clientName: LONG_NAME,
        notes: LONG_TEXT,
        stage: 'cancelled',
        targetDate: '2028-12-28',
        isSample: true,
      },
      measurements: {
        rooms: [{ ...bathroom, name: LONG_NAME }],
        areas: [
          buildArea({
            roomId: bathroom.id,
            name: LONG_NAME,
            lengthMm: 99_999,
            widthMm: 99_999,
          }),
          buildArea({
            ...wall,
            name: 'Skirting',
            lengthMm: 100_000,
            widthMm: 100,
            deductionMm2: 500_000,
          }),
        ],
        plannedAreaIds: [],
      },
    }),
  },
};

export const Deleted: Story = { args: { query: createReadyQuery(null) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
