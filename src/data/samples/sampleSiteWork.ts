import { createEstimateMaterials } from '../../domain/estimateMaterials';
import type {
  Calculation,
  MaterialOrder,
  Project,
  Task,
} from '../../domain/types';
import type { SourcedMaterial } from '../repositories/materials';
import type { SampleCalculations } from './sampleCalculations';
import type { SampleContext } from './sampleContext';
import type { SampleProjects } from './sampleProjects';

const TILE_SUPPLIER = 'Northside Tile Supply';
const TRADE_SUPPLIER = 'Canal Street Builders';

export function createSampleMaterials(
  { createIdentity, currencyCode, getDate, getPriceMinor }: SampleContext,
  { clinic, harbour, bakery }: SampleProjects,
  { clinicFloor, harbourWalls, harbourFloors }: SampleCalculations,
): { materials: SourcedMaterial[]; orders: MaterialOrder[] } {
  const createMaterials = (
    project: Project,
    calculation: Calculation,
  ): SourcedMaterial[] =>
    createEstimateMaterials(calculation).map(material => ({
      ...createIdentity(),
      ...material,
      projectId: project.id,
    }));
  const createOrder = (
    material: SourcedMaterial,
    [orderDayOffset, expectedDayOffset]: [number, number],
    fields: Partial<MaterialOrder>,
  ): MaterialOrder => ({
    ...createIdentity(),
    projectId: material.projectId,
    materialId: material.id,
    materialName: material.name,
    unit: material.unit,
    supplier: TILE_SUPPLIER,
    quantity: material.quantityNeeded,
    orderDate: getDate(orderDayOffset),
    expectedDate: getDate(expectedDayOffset),
    status: 'ordered',
    ...fields,
  });

  const clinicMaterials = createMaterials(clinic, clinicFloor);
  const harbourMaterials = [harbourWalls, harbourFloors].flatMap(calculation =>
    createMaterials(harbour, calculation),
  );
  const quarryTile: SourcedMaterial = {
    ...createIdentity(),
    projectId: bakery.id,
    name: 'Quarry tile 200 × 200',
    type: 'tile',
    unit: 'box',
    quantityNeeded: 33,
    unitPriceMinor: getPriceMinor(21),
    currencyCode,
    sourceCalculationId: null,
    sourceEstimate: null,
  };
  return {
    materials: [...clinicMaterials, ...harbourMaterials, quarryTile],
    orders: [
      // The grout is late.
      ...clinicMaterials.map(material =>
        material.type === 'grout'
          ? createOrder(material, [-8, -2], { supplier: TRADE_SUPPLIER })
          : createOrder(material, [-14, -6], { status: 'delivered' }),
      ),
      // Fewer boxes than needed, which shows a shortfall.
      createOrder(quarryTile, [-3, 6], { quantity: 25 }),
      ...harbourMaterials
        .slice(0, 1)
        .map(wallTile => createOrder(wallTile, [0, 27], { status: 'planned' })),
    ],
  };
}

export function createSampleTasks(
  { createIdentity, getDate }: SampleContext,
  { clinic, harbour, bakery, cafe, utility }: SampleProjects,
): Task[] {
  const createTask = (
    project: Project,
    title: string,
    dayOffset: number | null,
  ): Task => ({
    ...createIdentity(),
    projectId: project.id,
    title,
    dueDate: dayOffset === null ? null : getDate(dayOffset),
    isDone: false,
  });
  const doneTasks = [
    createTask(utility, 'Grout and seal', -22),
    createTask(clinic, 'Lift the old vinyl', -3),
    createTask(harbour, 'Measure both rooms', -6),
  ];
  return [
    ...doneTasks.map(task => ({ ...task, isDone: true })),
    createTask(clinic, 'Prime the screed', -1),
    createTask(clinic, 'Lay the reception floor', 6),
    createTask(clinic, 'Grout and clean', 9),
    createTask(cafe, 'Measure the terrace', 0),
    createTask(bakery, 'Confirm the delivery time', 5),
    createTask(harbour, 'Follow up on the quote', 3),
    createTask(harbour, 'Remove old tile', 34),
    createTask(harbour, 'Waterproof the shower walls', 35),
    createTask(harbour, 'Agree the grout color', null),
  ];
}
