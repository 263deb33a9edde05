import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../../components/screen/RecordBoundary';
import { useToday } from '../../../../contexts/TodayContext';
import type { Repository } from '../../../../data/repository';
import {
  createOrderFormValues,
  parseOrderForm,
  toOrderFormValues,
} from '../../../../domain/forms/orderForm';
import { listSuppliers } from '../../../../domain/order';
import type { MaterialOrder, MaterialSummary } from '../../../../domain/types';
import { useFormScreen } from '../../../../hooks/useFormScreen';
import { useInitialQuery } from '../../../../hooks/useQuery';
import { useRecordId } from '../../../../hooks/useRecordId';
import type {
  StackParams,
  StackScreenProps,
} from '../../../../navigation/types';
import { OrderFormView } from './OrderFormScreen.view';

const SUGGESTED_SUPPLIER_COUNT = 6;

interface OrderFormData {
  projectId: string;
  order: MaterialOrder | undefined;
  material: MaterialSummary | undefined;
  materials: MaterialSummary[];
  suppliers: string[];
  /** The supplier of the user's newest order in this project, or ''. */
  defaultSupplier: string;
}

async function readFormData(
  repository: Repository,
  { projectId, orderId, materialId }: StackParams['OrderForm'],
): Promise<OrderFormData | null> {
  const newestOrders = (
    await repository.orders.listByProject(projectId)
  ).reverse();
  const order = newestOrders.find(({ id }) => id === orderId);
  if (orderId !== undefined && !order) {
    return null;
  }
  const materials = await repository.materials.listByProject(projectId);
  const recentOrders = await repository.orders.listRecent();
  return {
    projectId,
    order,
    material: materials.find(({ id }) => id === materialId),
    materials,
    suppliers: listSuppliers([...newestOrders, ...recentOrders]).slice(
      0,
      SUGGESTED_SUPPLIER_COUNT,
    ),
    defaultSupplier:
      newestOrders.find(({ isSample }) => !isSample)?.supplier ?? '',
  };
}

function OrderForm({
  projectId,
  order,
  material,
  defaultSupplier,
  ...choices
}: OrderFormData): ReactElement {
  const id = useRecordId(order?.id);
  const today = useToday();
  const formProps = useFormScreen({
    initialValues: order
      ? toOrderFormValues(order)
      : createOrderFormValues(material, defaultSupplier, today),
    parse: parseOrderForm,
    write: ({ orders }, fields) => orders.save({ ...fields, id, projectId }),
    deletion: order && {
      noun: 'order',
      message: 'The material stays in the project. The supplier is not told.',
      write: ({ orders }) => orders.remove(id),
    },
  });
  return <OrderFormView {...formProps} {...choices} />;
}

export function OrderFormScreen({
  navigation,
  route,
}: StackScreenProps<'OrderForm'>): ReactElement {
  const query = useInitialQuery(repository =>
    readFormData(repository, route.params),
  );
  return (
    <RecordBoundary title="Order" onBack={navigation.goBack} query={query}>
      {data => <OrderForm {...data} />}
    </RecordBoundary>
  );
}
