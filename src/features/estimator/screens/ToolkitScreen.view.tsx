import type { ReactElement } from 'react';
import { CalculationRow } from '../../../components/records/CalculationRow';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { QueryBoundary } from '../../../components/screen/QueryBoundary';
import { TabScreen } from '../../../components/screen/TabScreen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import type { Calculation } from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';
import { ToolCards, type ToolCardsProps } from '../components/ToolCards';

interface ToolkitViewProps extends ToolCardsProps {
  query: QueryState<Calculation[]>;
  onOpenCalculation: (calculationId: string) => void;
}

export function ToolkitView({
  query,
  onOpenCalculation,
  ...tools
}: ToolkitViewProps): ReactElement {
  return (
    <TabScreen title="Toolkit">
      <PageScrollView>
        <ToolCards {...tools} />
        <QueryBoundary query={query}>
          {calculations =>
            calculations.length === 0 ? (
              <EmptyState
                isInline
                title="No estimates yet"
                message="The ones you save appear here."
                actionLabel="New estimate"
                onAction={tools.onOpenEstimator}
              />
            ) : (
              <Section
                isList
                title="Recent estimates"
                action={
                  <Button
                    variant="text"
                    label="See all"
                    onPress={tools.onOpenHistory}
                  />
                }
              >
                {calculations.map(calculation => (
                  <CalculationRow
                    key={calculation.id}
                    calculation={calculation}
                    onOpen={onOpenCalculation}
                  />
                ))}
              </Section>
            )
          }
        </QueryBoundary>
      </PageScrollView>
    </TabScreen>
  );
}
