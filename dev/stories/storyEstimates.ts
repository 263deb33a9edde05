import {
  createAreaChoices,
  filterBySurface,
} from '../../src/domain/estimateAreas';
import { LIMITS } from '../../src/domain/limits';
import { buildCalculation, buildEstimateInput } from '../../test/records';
import { buildReferenceRooms } from '../../test/referenceRooms';
import { LONG_NAME } from './storyProps';

const { areas, rooms } = buildReferenceRooms('project');

export const AREA_CHOICES = createAreaChoices(areas, rooms, []);

export const WALL_CALCULATION = buildCalculation({
  label: 'Bathroom walls',
  inputs: buildEstimateInput({
    areas: filterBySurface(AREA_CHOICES, 'wall').map(({ area }) => area),
    laborRateMinor: 4500,
    adhesive: { kgPerM2: 4, bagKg: 20, bagPriceMinor: 1800 },
  }),
});

export const TYPICAL_CALCULATIONS = [
  WALL_CALCULATION,
  buildCalculation({ label: 'Utility room' }),
  buildCalculation({
    label: 'Hall and stairs',
    isSample: true,
    createdAt: '2026-12-08T12:00:00.000Z',
  }),
];

export const LARGE_CALCULATION = buildCalculation({
  label: LONG_NAME,
  inputs: buildEstimateInput({
    areas: [{ lengthM: 100, widthM: 100, deductionM2: 12.125 }],
    tileName: LONG_NAME,
    tileLengthMm: 10,
    tileWidthMm: 10,
    boxPriceMinor: LIMITS.amountMinor,
    laborRateMinor: LIMITS.amountMinor,
  }),
});
