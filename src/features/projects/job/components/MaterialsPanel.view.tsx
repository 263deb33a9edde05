import type { ReactElement } from 'react';
import { QueryBoundary } from '../../../../components/screen/QueryBoundary';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { GroupHeader } from '../../../../components/ui/GroupHeader';
import {
  describeMaterialCosts,
  type MaterialSupply,
} from '../../../../domain/material';
import type { QueryState } from '../../../../hooks/useQuery';
import { MaterialRow } from './MaterialRow';
import { PanelFooter } from './PanelFooter';

interface MaterialsPanelViewProps {
  query: QueryState<MaterialSupply[]>;
  onAdd: () => void;
  onAddFromEstimate: () => void;
  onOpen: (materialId: string) => void;
  onOrderShortfall: (materialId: string) => void;
}

export function MaterialsPanelView({
  query,
  onAdd,
  onAddFromEstimate,
  ...rowActions
}: MaterialsPanelViewProps): ReactElement {
  const estimateButton = (
    <Button
      variant="text"
      icon="calculator-variant-outline"
      label="Add from estimate"
      onPress={onAddFromEstimate}
    />
  );
  return (
    <QueryBoundary query={query}>
      {materials =>
        materials.length === 0 ? (
          <EmptyState
            isInline
            icon="package-variant-closed"
            title="No materials yet"
            message="List what this job needs, or take the quantities from a saved estimate."
            actionLabel="Add material"
            onAction={onAdd}
          >
            {estimateButton}
          </EmptyState>
        ) : (
          <>
            <GroupHeader title={describeMaterialCosts(materials)}>
              <Button
                variant="text"
                icon="plus"
                label="Add material"
                onPress={onAdd}
              />
            </GroupHeader>
            {materials.map(material => (
              <MaterialRow
                key={material.id}
                material={material}
                {...rowActions}
              />
            ))}
            <PanelFooter>{estimateButton}</PanelFooter>
          </>
        )
      }
    </QueryBoundary>
  );
}
