import * as records from '../../../../test/records';
import { addDays } from '../../../domain/calendarDate';
import { QUOTE_STATUS_TRANSITIONS } from '../../../domain/quoteStatus';
import {
  INQUIRY_STATUSES,
  ORDER_STATUSES,
  PROJECT_STAGES,
} from '../../../domain/types';

export const TODAY = records.RECORD_DATE;

const DATES = [-20, -1, 0, 1].map(dayCount => addDays(TODAY, dayCount));
const CURRENCY_CODES = ['EUR', 'JPY'];
const ENTITIES = [
  'projects',
  'rooms',
  'areas',
  'layouts',
  'materials',
  'tasks',
  'orders',
  'services',
  'quotes',
  'calculations',
  'inquiries',
];

const pickLink = (pick, rows) => pick([null, ...rows.map(row => row.id)]);
const filterByProject = (rows, projectId) =>
  rows.filter(row => row.projectId === projectId);

function buildArea(pick, overrides = {}) {
  return records.buildArea({
    lengthMm: pick([1234, 4000, 100_000]),
    deductionMm2: pick([0, 125_000]),
    cutouts: pick([[], [records.buildCutout()]]),
    ...overrides,
  });
}

function buildQuoteAmounts(pick) {
  const line = records.buildQuoteLine({
    quantity: pick([1, 9.03]),
  });
  return {
    areaM2: pick([0, 12.35]),
    currencyCode: pick(CURRENCY_CODES),
    lines: pick([[], [line]]),
  };
}

/**
 * What a user can do. `tables` is the current dump, and `pick` chooses one item of a list.
 * An operation that deletes records resolves to the ones that the user chose.
 */
export const USER_OPERATIONS = {
  addProject: ({ repository, pick }) =>
    repository.projects.save(
      records.buildProject({ stage: pick(PROJECT_STAGES) }),
    ),
  editProject: ({ repository, tables, pick }) =>
    repository.projects.save(
      records.buildProject({
        id: pick(tables.projects).id,
        title: pick(['', 'Loft']),
        stage: pick(PROJECT_STAGES),
      }),
    ),
  setStage: ({ repository, tables, pick }) =>
    repository.projects.setStage(
      pick(tables.projects).id,
      pick(PROJECT_STAGES),
    ),
  addRoom: ({ repository, tables, pick }) =>
    repository.rooms.save(
      records.buildRoom({ projectId: pick(tables.projects).id }),
      [buildArea(pick)],
    ),
  addRoomAroundArea({ repository, tables, pick }) {
    const { id, projectId } = pick(tables.areas);
    return repository.rooms.save(records.buildRoom({ projectId }), [
      buildArea(pick, { id }),
    ]);
  },
  saveArea({ repository, tables, pick }) {
    const { id, projectId } = pick([
      ...tables.areas,
      records.buildArea({ projectId: pick(tables.projects).id }),
    ]);
    const roomId = pickLink(pick, filterByProject(tables.rooms, projectId));
    return repository.areas.save(buildArea(pick, { id, projectId, roomId }));
  },
  async saveLayout({ repository, tables, pick }) {
    const areaId = pick(tables.areas).id;
    await repository.layouts.save(records.buildLayout({ areaId }));
    return tables.layouts.filter(layout => layout.areaId === areaId);
  },
  addCalculation: ({ repository, tables, pick }) =>
    repository.calculations.save(
      records.buildCalculation({ projectId: pickLink(pick, tables.projects) }),
    ),
  addMaterial: ({ repository, tables, pick }) =>
    repository.materials.save(
      records.buildMaterial({ projectId: pick(tables.projects).id }),
    ),
  addEstimateMaterials: async ({ repository: { materials }, tables, pick }) => {
    const ids = [
      pick(tables.calculations).id,
      pick(tables.projects).id,
    ] as const;
    const overlapping = await materials.listOverlappingEstimates(...ids);
    await materials.saveFromCalculation(...ids, overlapping);
  },
  addTask: ({ repository, tables, pick }) =>
    repository.tasks.save(
      records.buildTask({
        projectId: pick(tables.projects).id,
        dueDate: pick([null, ...DATES]),
      }),
    ),
  setTaskDone: ({ repository, tables, pick }) =>
    repository.tasks.setDone(pick(tables.tasks).id, pick([true, false])),
  addOrder({ repository, tables, pick }) {
    const { id: materialId, projectId } = pick(tables.materials);
    return repository.orders.save(
      records.buildOrder({
        projectId,
        materialId,
        status: pick(ORDER_STATUSES),
        expectedDate: pick([null, ...DATES]),
      }),
    );
  },
  setOrderStatus: ({ repository, tables, pick }) =>
    repository.orders.setStatus(pick(tables.orders).id, pick(ORDER_STATUSES)),
  addService: ({ repository }) =>
    repository.services.save(records.buildService()),
  addQuote: ({ repository, tables, pick }) =>
    repository.quotes.save(
      records.buildQuote({
        ...buildQuoteAmounts(pick),
        projectId: pickLink(pick, tables.projects),
        serviceId: pickLink(pick, tables.services),
        status: pick(['draft', 'sent']),
        issueDate: pick(DATES),
        validUntil: pick(DATES),
      }),
    ),
  async editQuote({ repository, tables, pick }) {
    const { id } = pick(
      tables.quotes.filter(quote => quote.status !== 'accepted'),
    );
    await repository.quotes.save({
      ...(await repository.quotes.get(id)),
      ...buildQuoteAmounts(pick),
      issueDate: pick(DATES),
    });
    return tables.quoteLines.filter(line => line.quoteId === id);
  },
  setQuoteStatus({ repository, tables, pick }) {
    const { id, status } = pick(tables.quotes);
    return repository.quotes.setStatus(
      id,
      pick(QUOTE_STATUS_TRANSITIONS[status]),
    );
  },
  expireQuotes: ({ repository }) => repository.quotes.expireSentQuotes(TODAY),
  addInquiry: ({ repository, tables, pick }) =>
    repository.inquiries.save(
      records.buildInquiry({ projectId: pickLink(pick, tables.projects) }),
    ),
  setInquiryStatus: ({ repository, tables, pick }) =>
    repository.inquiries.setStatus(
      pick(tables.inquiries).id,
      pick(INQUIRY_STATUSES),
    ),
  convertInquiry: ({ repository, tables, pick }) =>
    repository.inquiries.convertToProject(
      pick(tables.inquiries).id,
      records.buildProject(),
    ),
  writeAboutText: ({ repository, pick }) =>
    repository.company.saveText('about', pick(['Ours', 'Since 2018'])),
  loadSamples: ({ repository, pick }) =>
    repository.loadSamples({
      today: TODAY,
      currencyCode: pick(CURRENCY_CODES),
    }),
  async removeSamples({ repository, tables, pick }) {
    const includeProjectsWithUserRecords = pick([false, false, true]);
    await repository.removeSamples({ includeProjectsWithUserRecords });
    return tables.projects.filter(
      project => includeProjectsWithUserRecords && project.isSample,
    );
  },
  ...Object.fromEntries(
    ENTITIES.map(entity => [
      `remove from ${entity}`,
      async ({ repository, tables, pick }) => {
        const row = pick(tables[entity]);
        await repository[entity].remove(row.id);
        return [row];
      },
    ]),
  ),
};
