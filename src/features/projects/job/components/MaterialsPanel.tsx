import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import type { Repository } from '../../../../data/repository';
import {
  calculateSupply,
  type MaterialSupply,
} from '../../../../domain/material';
import { useAddEstimateMaterials } from '../../../../hooks/useAddEstimateMaterials';
import { useQuery } from '../../../../hooks/useQuery';
import type { StackNavigation } from '../../../../navigation/types';
import { EstimatePickerSheet } from './EstimatePickerSheet';
import { MaterialsPanelView } from './MaterialsPanel.view';

async function readSupplies(
  repository: Repository,
  projectId: string,
): Promise<MaterialSupply[]> {
  const [materials, orders] = await Promise.all([
    repository.materials.listByProject(projectId),
    repository.orders.listByProject(projectId),
  ]);
  return materials.map(material => calculateSupply(material, orders));
}

export function MaterialsPanel({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const addEstimateMaterials = useAddEstimateMaterials();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useQuery(
    useCallback(repository => readSupplies(repository, projectId), [projectId]),
  );
  return (
    <>
      <MaterialsPanelView
        query={query}
        onAdd={() => navigation.navigate('MaterialForm', { projectId })}
        onAddFromEstimate={() => setIsPickerOpen(true)}
        onOpen={materialId =>
          navigation.navigate('MaterialForm', { projectId, materialId })
        }
        onOrderShortfall={materialId =>
          navigation.navigate('OrderForm', { projectId, materialId })
        }
      />
      {isPickerOpen && (
        <EstimatePickerSheet
          projectId={projectId}
          onSelect={calculationId =>
            addEstimateMaterials(calculationId, projectId)
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
