import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import {
  buildArea,
  buildCutout,
  buildEstimateInput,
  buildLayout,
} from '../../../../test/records';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import {
  checkEstimateBoxes,
  DEFAULT_LAYOUT_SETTINGS,
  planAreaLayout,
} from '../../../domain/layout';
import type { Area, LayoutSettings } from '../../../domain/types';
import { NewAreaSheet } from '../components/NewAreaSheet';
import { NewProjectSheet } from '../components/NewProjectSheet';
import { SizesSheet } from '../components/SizesSheet';
import {
  LayoutPlannerView,
  type LayoutPlannerViewProps,
} from './LayoutPlannerScreen.view';

function createPlanArgs(
  areaFields: Partial<Area> = {},
  changes: Partial<LayoutSettings> = {},
  isSaved = false,
): Pick<LayoutPlannerViewProps, 'draft' | 'result'> {
  const area = buildArea(areaFields);
  const settings = { ...DEFAULT_LAYOUT_SETTINGS, ...changes };
  const savedLayout = isSaved ? buildLayout(settings) : null;
  return {
    draft: { area, settings, stored: { area, title: area.name, savedLayout } },
    result: planAreaLayout(area, settings),
  };
}

const typicalArgs = createPlanArgs();
const typedDraft = {
  ...typicalArgs.draft,
  area: buildArea({ name: '' }),
  stored: null,
};
const wallArgs = createPlanArgs(
  {
    name: 'Bathroom · Wall B',
    surface: 'wall',
    lengthMm: 4200,
    widthMm: 2400,
    cutouts: [
      buildCutout({ xMm: 450 }),
      buildCutout({
        kind: 'window',
        xMm: 2130,
        yMm: 1050,
        lengthMm: 1200,
        widthMm: 800,
      }),
    ],
  },
  { pattern: 'third_offset' },
);
const MOSAIC = { tileLengthMm: 25, tileWidthMm: 25 };

export default {
  component: LayoutPlannerView,
  args: {
    ...typicalArgs,
    isSearching: false,
    boxShortage: null,
    areaTitles: [],
    selectedIndex: 0,
    isMoving: false,
    saveStatus: 'idle',
    onSelectIndex: noop,
    onChange: noop,
    onMovingChange: noop,
    onEditSizes: noop,
    onEditArea: noop,
    onShare: noop,
    onSave: noop,
    onRemove: noop,
    onBack: noop,
  },
} satisfies Meta<typeof LayoutPlannerView>;

type Story = StoryObj<typeof LayoutPlannerView>;

export const Typical: Story = { args: { draft: typedDraft } };

export const LShapedFloor: Story = {
  args: createPlanArgs(
    {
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
    },
    { tileWidthMm: 600 },
    true,
  ),
};

export const DoorAndWindow: Story = {
  args: {
    ...wallArgs,
    areaTitles: ['Bathroom · Wall A', 'Bathroom · Wall B', 'Bathroom · Wall C'],
    selectedIndex: 1,
  },
};

export const Planks: Story = {
  args: createPlanArgs(
    {
      lengthMm: 5200,
      widthMm: 4100,
      cutouts: [
        buildCutout({
          kind: 'fixture',
          xMm: 1700,
          yMm: 1500,
          lengthMm: 1800,
          widthMm: 900,
        }),
      ],
    },
    {
      tileLengthMm: 1200,
      tileWidthMm: 200,
      pattern: 'third_offset',
      rowDirection: 'along_width',
    },
  ),
};

export const Mosaic: Story = {
  args: createPlanArgs(
    { name: 'Shower tray', lengthMm: 1200, widthMm: 900 },
    MOSAIC,
  ),
};

export const LongText: Story = {
  args: createPlanArgs(
    { name: LONG_NAME, lengthMm: 100_000, widthMm: 60_000 },
    MOSAIC,
  ),
};

export const Corridor: Story = {
  args: createPlanArgs({ name: 'Corridor', lengthMm: 14_000, widthMm: 1200 }),
};

export const NoCuts: Story = {
  args: createPlanArgs({ lengthMm: 1213, widthMm: 916 }),
};

export const Advice: Story = {
  args: {
    ...createPlanArgs(
      { lengthMm: 3700, deductionMm2: 360_000 },
      { pattern: 'half_offset', originMode: 'from_corner' },
    ),
    boxShortage: checkEstimateBoxes(buildEstimateInput(), [
      { ...DEFAULT_LAYOUT_SETTINGS, requiredTileCount: 84 },
    ]),
  },
};

export const MovingGrid: Story = {
  args: {
    ...createPlanArgs(
      {},
      { originMode: 'manual', originXMm: 350, originYMm: 200 },
    ),
    isMoving: true,
  },
};

export const Searching: Story = { args: { ...wallArgs, isSearching: true } };

export const DoesNotFit: Story = {
  args: createPlanArgs({ widthMm: 80 }, { perimeterGapMm: 50 }, true),
};

export const Saving: Story = { args: { saveStatus: 'saving' } };

export const SaveFailed: Story = { args: { saveStatus: 'failed' } };

export const Sizes: Story = {
  render: () => <SizesSheet draft={typedDraft} onApply={noop} onClose={noop} />,
};

export const NewArea: Story = {
  render: () => (
    <NewAreaSheet
      name=""
      onSaveProject={noop}
      saveStatus="idle"
      onSave={noop}
      onClose={noop}
    />
  ),
};

export const NewProject: Story = {
  render: () => (
    <NewProjectSheet saveStatus="idle" onSave={noop} onClose={noop} />
  ),
};

export const Loading: Story = {
  render: () => (
    <RecordBoundary title="Layout" onBack={noop} query={LOADING_QUERY}>
      {() => null}
    </RecordBoundary>
  ),
};

export const ReadError: Story = {
  render: () => (
    <RecordBoundary title="Layout" onBack={noop} query={ERROR_QUERY}>
      {() => null}
    </RecordBoundary>
  ),
};
