import { calculateDeductionMm2 } from './area';
import { FRACTION_DIGITS, fromScaledInteger } from './scaledInteger';
import type { Area, Calculation, EstimateArea, Room, Surface } from './types';

/** An area that the estimator offers. */
export interface AreaChoice {
  id: string;
  label: string;
  /** Null for an area that belongs to no room. */
  room: Pick<Room, 'id' | 'name'> | null;
  area: EstimateArea;
  /** `removed` is an area of a history entry that its project no longer has. */
  status: 'unestimated' | 'estimated' | 'removed';
}

interface AreaChoiceGroup {
  id: string;
  title: string;
  choices: AreaChoice[];
}

export function toEstimateArea(area: Area, roomName?: string): EstimateArea {
  return {
    areaId: area.id,
    name: roomName ? `${roomName} · ${area.name}` : area.name,
    surface: area.surface,
    lengthM: fromScaledInteger(area.lengthMm, FRACTION_DIGITS.metres),
    widthM: fromScaledInteger(area.widthMm, FRACTION_DIGITS.metres),
    deductionM2: fromScaledInteger(
      calculateDeductionMm2(area),
      FRACTION_DIGITS.exactArea,
    ),
  };
}

/** Empty for typed sizes. */
export function listAreaIds(areas: readonly EstimateArea[]): string[] {
  return areas.flatMap(area => area.areaId ?? []);
}

/** Takes the areas, rooms and saved estimates of one project. */
export function createAreaChoices(
  areas: readonly Area[],
  rooms: readonly Room[],
  calculations: readonly Calculation[],
): AreaChoice[] {
  const estimatedIds = new Set(
    calculations.flatMap(({ inputs }) => listAreaIds(inputs.areas)),
  );
  return areas.map(area => {
    const room = rooms.find(({ id }) => id === area.roomId) ?? null;
    return {
      id: area.id,
      label: area.name,
      room,
      area: toEstimateArea(area, room?.name),
      status: estimatedIds.has(area.id) ? 'estimated' : 'unestimated',
    };
  });
}

/** Appends the `savedAreas` that no longer exist, at their saved measurements. */
export function addRemovedChoices(
  choices: readonly AreaChoice[],
  savedAreas: readonly EstimateArea[],
): AreaChoice[] {
  const removedChoices = savedAreas.flatMap((area): AreaChoice[] =>
    area.areaId === undefined || choices.some(({ id }) => id === area.areaId)
      ? []
      : [
          {
            id: area.areaId,
            label: area.name ?? 'Area',
            room: null,
            area,
            status: 'removed',
          },
        ],
  );
  return [...choices, ...removedChoices];
}

export function filterBySurface(
  choices: readonly AreaChoice[],
  surface: Surface | undefined,
): AreaChoice[] {
  return choices.filter(
    ({ area, status }) => area.surface === surface && status !== 'removed',
  );
}

/** The unestimated areas of one surface, since floors and walls rarely share a tile. */
export function listNextChoices(choices: readonly AreaChoice[]): AreaChoice[] {
  const unestimated = choices.filter(({ status }) => status === 'unestimated');
  return filterBySurface(unestimated, unestimated[0]?.area.surface);
}

/** `savedAreas` are those of the history entry that is recalculated, if any. */
export function listDefaultChoices(
  choices: readonly AreaChoice[],
  savedAreas: readonly EstimateArea[],
): AreaChoice[] {
  const savedIds = listAreaIds(savedAreas);
  const saved = choices.filter(({ id }) => savedIds.includes(id));
  const candidates = [
    saved.filter(({ status }) => status !== 'removed'),
    saved,
    listNextChoices(choices),
    filterBySurface(choices, choices[0]?.area.surface),
  ];
  return candidates.find(candidate => candidate.length > 0) ?? [];
}

function getGroupIdentity({
  room,
  status,
}: AreaChoice): Pick<Room, 'id' | 'name'> {
  if (status === 'removed') {
    return { id: 'removed', name: 'No longer in the project' };
  }
  return room ?? { id: 'ungrouped', name: 'Single areas' };
}

export function groupAreaChoices(
  choices: readonly AreaChoice[],
): AreaChoiceGroup[] {
  const groups = new Map<string, AreaChoiceGroup>();
  for (const choice of choices) {
    const { id, name } = getGroupIdentity(choice);
    const group = groups.get(id) ?? { id, title: name, choices: [] };
    group.choices.push(choice);
    groups.set(id, group);
  }
  return [...groups.values()];
}
