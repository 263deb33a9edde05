import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { Screen } from '../../../components/screen/Screen';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Section } from '../../../components/ui/Section';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { formatDate, getTimestampDate } from '../../../domain/calendarDate';
import { getProjectName, type ProjectReference } from '../../../domain/project';
import type { Calculation } from '../../../domain/types';
import { EstimateInputs } from '../components/EstimateInputs';
import { EstimateResults } from '../components/EstimateResults';
import { styles } from './CalculationDetailScreen.styles';

export interface CalculationDetail {
  calculation: Calculation;
  project: ProjectReference | null;
  areMaterialsAdded: boolean;
}

interface CalculationDetailViewProps extends CalculationDetail {
  onEdit: () => void;
  onRecalculate: () => void;
  onPlanLayout: () => void;
  onOpenProject: () => void;
  onAddMaterials: () => void;
  onOpenMaterials: () => void;
  onDelete: () => void;
  onBack: () => void;
}

export function CalculationDetailView({
  calculation,
  project,
  areMaterialsAdded,
  ...actions
}: CalculationDetailViewProps): ReactElement {
  return (
    <Screen
      title="Estimate"
      onBack={actions.onBack}
      headerAction={{ label: 'Edit', onPress: actions.onEdit }}
      footer={
        areMaterialsAdded ? (
          <ButtonRow>
            <Button
              variant="secondary"
              label="Update materials"
              onPress={actions.onAddMaterials}
            />
            <Button label="See materials" onPress={actions.onOpenMaterials} />
          </ButtonRow>
        ) : (
          <Button
            label="Add to project materials"
            onPress={actions.onAddMaterials}
          />
        )
      }
    >
      <PageScrollView>
        <Section>
          <View>
            <Text role="heading" variant="title">
              {calculation.label}
            </Text>
            <View style={styles.details}>
              <Text variant="meta" color="muted">
                Saved {formatDate(getTimestampDate(calculation.createdAt))}
              </Text>
              {calculation.isSample && <SampleBadge />}
            </View>
          </View>
          <ButtonRow>
            <Button
              variant="secondary"
              label="Recalculate"
              onPress={actions.onRecalculate}
            />
            <Button
              variant="secondary"
              label="Plan layout"
              onPress={actions.onPlanLayout}
            />
          </ButtonRow>
        </Section>
        {project && (
          <Section isList>
            <MenuRow
              icon="clipboard-text-outline"
              label="Project"
              value={getProjectName(project)}
              onPress={actions.onOpenProject}
            />
          </Section>
        )}
        <EstimateResults estimate={calculation} />
        <EstimateInputs estimate={calculation} />
        <Section isList>
          <MenuRow
            variant="danger"
            icon="delete-outline"
            label="Delete estimate"
            onPress={actions.onDelete}
          />
        </Section>
      </PageScrollView>
    </Screen>
  );
}
