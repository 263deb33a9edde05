import { sumNetAreaMm2 } from '../../domain/area';
import { createEstimateQuoteLines } from '../../domain/estimateQuoteLines';
import { roundAreaToM2 } from '../../domain/numberFormat';
import { getDefaultValidUntil } from '../../domain/quoteDraft';
import type {
  Area,
  Project,
  Quote,
  QuoteLine,
  Service,
} from '../../domain/types';
import type { SampleCalculations } from './sampleCalculations';
import type { SampleContext } from './sampleContext';
import type { SampleProjects } from './sampleProjects';

type SampleServices = Record<'floor' | 'wall' | 'wetRoom' | 'mosaic', Service>;

export function createSampleServices({
  createIdentity,
  currencyCode,
  getPriceMinor,
}: SampleContext): SampleServices {
  const createService = (
    name: string,
    description: string,
    rates: { labor: number; material: number },
  ): Service => ({
    ...createIdentity(),
    name,
    description,
    laborRateMinor: getPriceMinor(rates.labor),
    materialRateMinor: getPriceMinor(rates.material),
    currencyCode,
    isActive: true,
  });
  return {
    floor: createService(
      'Floor tiling',
      'Set out, lay and grout porcelain or ceramic on a prepared floor.',
      { labor: 35, material: 27.5 },
    ),
    wall: createService(
      'Wall tiling',
      'Bathroom and kitchen walls, with edge trims and sealed corners.',
      { labor: 45, material: 25 },
    ),
    wetRoom: createService(
      'Wet room',
      'Waterproofing, falls to the drain and slip-resistant tile.',
      { labor: 68, material: 42 },
    ),
    mosaic: {
      ...createService(
        'Mosaic feature wall',
        'Sheet mosaic for niches and backsplashes.',
        { labor: 80, material: 55 },
      ),
      isActive: false,
    },
  };
}

interface QuoteSources {
  projects: SampleProjects;
  areas: readonly Area[];
  calculations: SampleCalculations;
  services: SampleServices;
}

export function createSampleQuotes(
  context: SampleContext,
  { projects, areas, calculations, services }: QuoteSources,
): Quote[] {
  const { currencyCode, generateId, getDate, getPriceMinor } = context;
  const createQuote = (
    project: Project,
    dayOffset: number,
    fields: Pick<Quote, 'status'> & Partial<Quote>,
  ): Omit<Quote, 'number'> => ({
    ...context.createIdentity(),
    projectId: project.id,
    serviceId: null,
    serviceName: '',
    clientName: project.clientName,
    currencyCode,
    areaM2: 0,
    laborRateMinor: 0,
    materialRateMinor: 0,
    lines: [],
    discountPct: 0,
    taxLabel: 'Tax',
    taxPct: 20,
    depositPct: 0,
    issueDate: getDate(dayOffset),
    validUntil: getDefaultValidUntil(getDate(dayOffset)),
    createdAt: context.getTimestamp(dayOffset),
    ...fields,
  });
  const priceByArea = (project: Project, service: Service): Partial<Quote> => ({
    serviceId: service.id,
    serviceName: service.name,
    areaM2: roundAreaToM2(
      sumNetAreaMm2(areas.filter(area => area.projectId === project.id)),
    ),
    laborRateMinor: service.laborRateMinor ?? 0,
    materialRateMinor: service.materialRateMinor ?? 0,
  });
  const createLine = (description: string, euros: number): QuoteLine => ({
    id: generateId(),
    description,
    quantity: 1,
    unit: '',
    unitPriceMinor: getPriceMinor(euros),
    sourceEstimate: null,
  });
  const { utility, bakery, clinic, hall, harbour } = projects;
  const { clinicFloor, harbourWalls, harbourFloors } = calculations;

  return [
    createQuote(utility, -58, {
      ...priceByArea(utility, services.floor),
      status: 'accepted',
    }),
    createQuote(bakery, -29, {
      ...priceByArea(bakery, services.wetRoom),
      status: 'declined',
    }),
    createQuote(clinic, -25, {
      lines: createEstimateQuoteLines([clinicFloor], currencyCode, generateId),
      depositPct: 30,
      status: 'accepted',
    }),
    createQuote(bakery, -20, {
      ...priceByArea(bakery, services.floor),
      lines: [
        createLine('Level the floor', 420),
        createLine('Client clears the room', -90),
      ],
      depositPct: 30,
      status: 'accepted',
    }),
    createQuote(hall, -3, {
      ...priceByArea(hall, services.floor),
      lines: [createLine('Stair edge trim', 230)],
      status: 'draft',
    }),
    createQuote(harbour, -2, {
      lines: [
        ...createEstimateQuoteLines(
          [harbourWalls, harbourFloors],
          currencyCode,
          generateId,
        ),
        createLine('Remove old tile', 380),
      ],
      discountPct: 5,
      depositPct: 30,
      status: 'sent',
    }),
  ].map((quote, index) => ({ ...quote, number: `SAMPLE-00${index + 1}` }));
}
