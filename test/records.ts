// Stories import this module too, so it uses nothing from Node or Jest.
import { calculateEstimate } from '../src/domain/estimate';
import {
  PROJECT_STAGES,
  type Area,
  type BusinessProfile,
  type Calculation,
  type CompanyText,
  type Cutout,
  type Dashboard,
  type EstimateInput,
  type Inquiry,
  type Material,
  type MaterialOrder,
  type MaterialSummary,
  type Project,
  type ProjectSummary,
  type Quote,
  type QuoteLine,
  type QuoteSummary,
  type Room,
  type SavedLayout,
  type Service,
  type StoredRecord,
  type Task,
  type TeamRole,
  type TimelineEntry,
} from '../src/domain/types';

export const RECORD_DATE = '2027-01-12';
export const RECORD_TIMESTAMP = '2027-01-12T12:00:00.000Z';

let lastId = 0;

export function generateTestId(): string {
  lastId += 1;
  return `record-${lastId}`;
}

/** To save a child record, override its `projectId` or `areaId` with that of a saved parent. */
function defineBuilder<Built extends StoredRecord>(
  defaults: Omit<Built, keyof StoredRecord>,
) {
  return (overrides: Partial<Built> = {}) =>
    ({
      id: generateTestId(),
      isSample: false,
      ...defaults,
      ...overrides,
    }) as Built;
}

const PROJECT_SUMMARY_FIELDS = {
  title: '',
  clientName: 'Harbour Lettings',
  siteAddress: '12 Harbour Road',
  stage: 'site_review',
  targetDate: null,
} as const;

export const buildProject = defineBuilder<Project>({
  ...PROJECT_SUMMARY_FIELDS,
  clientPhone: '',
  clientEmail: '',
  startDate: null,
  notes: '',
  createdAt: RECORD_TIMESTAMP,
  updatedAt: RECORD_TIMESTAMP,
});

export const buildProjectSummary = defineBuilder<ProjectSummary>({
  ...PROJECT_SUMMARY_FIELDS,
  measuredAreaMm2: 12_000_000,
});

export const buildRoom = defineBuilder<Room>({
  projectId: 'project',
  name: 'Bathroom',
});

export const buildArea = defineBuilder<Area>({
  projectId: 'project',
  roomId: null,
  name: 'Kitchen',
  surface: 'floor',
  lengthMm: 4000,
  widthMm: 3000,
  deductionMm2: 0,
  cutouts: [],
});

export function buildCutout(overrides: Partial<Cutout> = {}): Cutout {
  return {
    id: generateTestId(),
    kind: 'door',
    xMm: 200,
    yMm: 0,
    lengthMm: 800,
    widthMm: 2000,
    ...overrides,
  };
}

export const buildLayout = defineBuilder<SavedLayout>({
  areaId: 'area',
  tileLengthMm: 600,
  tileWidthMm: 300,
  jointWidthMm: 3,
  perimeterGapMm: 5,
  kerfMm: 2,
  pattern: 'straight',
  rowDirection: 'along_length',
  originMode: 'balanced_cuts',
  originXMm: 5,
  originYMm: 5,
});

const MATERIAL_FIELDS = {
  projectId: 'project',
  name: 'Floor tile 600 × 300',
  type: 'tile',
  unit: 'box',
  quantityNeeded: 10,
  unitPriceMinor: 3600,
  currencyCode: 'EUR',
  sourceCalculationId: null,
} as const;

export const buildMaterial = defineBuilder<Material>(MATERIAL_FIELDS);

export const buildMaterialSummary = defineBuilder<MaterialSummary>({
  ...MATERIAL_FIELDS,
  quantityOrdered: 0,
  quantityDelivered: 0,
});

export const buildTask = defineBuilder<Task>({
  projectId: 'project',
  title: 'Prime the screed',
  dueDate: null,
  isDone: false,
});

export const buildOrder = defineBuilder<MaterialOrder>({
  projectId: 'project',
  materialId: null,
  materialName: MATERIAL_FIELDS.name,
  unit: 'box',
  supplier: 'Northside Tile Supply',
  quantity: 10,
  orderDate: RECORD_DATE,
  expectedDate: null,
  status: 'planned',
});

export const buildService = defineBuilder<Service>({
  name: 'Floor tiling',
  description: 'Set out, lay and grout on a prepared floor.',
  laborRateMinor: 3000,
  materialRateMinor: 2000,
  currencyCode: 'EUR',
  isActive: true,
});

export function buildQuoteLine(overrides: Partial<QuoteLine> = {}): QuoteLine {
  return {
    id: generateTestId(),
    description: 'Remove old tile',
    quantity: 1,
    unit: '',
    unitPriceMinor: 38_000,
    sourceEstimate: null,
    ...overrides,
  };
}

const QUOTE_SUMMARY_FIELDS = {
  number: 'Q-2027-001',
  projectId: null,
  clientName: 'Harbour Lettings',
  currencyCode: 'EUR',
  status: 'draft',
  validUntil: '2027-02-11',
} as const;

/** The defaults total 550.00. */
export const buildQuote = defineBuilder<Quote>({
  ...QUOTE_SUMMARY_FIELDS,
  serviceId: null,
  serviceName: '',
  areaM2: 10,
  laborRateMinor: 3000,
  materialRateMinor: 2000,
  lines: [],
  discountPct: 0,
  taxLabel: 'Tax',
  taxPct: 10,
  depositPct: 0,
  issueDate: RECORD_DATE,
  createdAt: RECORD_TIMESTAMP,
});

export const buildQuoteSummary = defineBuilder<QuoteSummary>({
  ...QUOTE_SUMMARY_FIELDS,
  totalMinor: 55_000,
});

/** The defaults give 74 tiles in 10 boxes. */
export function buildEstimateInput(
  overrides: Partial<EstimateInput> = {},
): EstimateInput {
  return {
    areas: [{ lengthM: 4, widthM: 3, deductionM2: 0 }],
    tileLengthMm: 600,
    tileWidthMm: 300,
    jointWidthMm: 3,
    jointDepthMm: 8,
    wastePct: 10,
    boxCoverageM2: 1.44,
    boxPriceMinor: 3600,
    groutBagKg: 5,
    groutBagPriceMinor: 1200,
    laborRateMinor: 3500,
    dailyOutputM2: 8,
    ...overrides,
  };
}

/** The results are calculated from the inputs. */
export function buildCalculation(
  overrides: Partial<Calculation> = {},
): Calculation {
  const inputs = overrides.inputs ?? buildEstimateInput();
  return {
    id: generateTestId(),
    isSample: false,
    label: 'Bath',
    projectId: null,
    currencyCode: 'EUR',
    inputs,
    results: calculateEstimate(inputs),
    createdAt: RECORD_TIMESTAMP,
    ...overrides,
  };
}

export const buildInquiry = defineBuilder<Inquiry>({
  name: 'Maya Lindqvist',
  contact: 'maya@example.com',
  message: 'Could you price a kitchen backsplash?',
  projectId: null,
  status: 'new',
  createdAt: RECORD_TIMESTAMP,
});

export const buildTimelineEntry = defineBuilder<TimelineEntry>({
  year: 2018,
  title: 'First van',
  text: 'Started with bathrooms and kitchens.',
});

export const buildTeamRole = defineBuilder<TeamRole>({
  role: 'Lead installer',
  duties: 'Measures, sets out and lays tile.',
});

export const buildCompanyText = defineBuilder<CompanyText>({
  key: 'about',
  body: 'A small tiling business.',
});

export const buildBusinessProfile = defineBuilder<BusinessProfile>({
  name: 'True Line Tiling',
  phone: '+1 202 555 0100',
  email: 'office@example.com',
  quoteTerms: 'The balance is due on completion.',
});

/** The defaults describe an empty database. */
export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    activeProjectCount: 0,
    measuredAreaMm2: 0,
    pendingQuoteCount: 0,
    pendingQuoteTotals: [],
    openOrderCount: 0,
    lateOrderCount: 0,
    dueTaskCount: 0,
    overdueTaskCount: 0,
    stageColumns: PROJECT_STAGES.map(stage => ({
      stage,
      projectCount: 0,
      projects: [],
    })),
    dueTasks: [],
    ...overrides,
  };
}
