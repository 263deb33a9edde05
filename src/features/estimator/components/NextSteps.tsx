import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Text } from '../../../components/ui/Text';
import {
  formatAreaCount,
  formatEstimateArea,
  getAreaNoun,
} from '../../../domain/estimateText';
import type { EstimateArea } from '../../../domain/types';

export interface NextStepsProps {
  projectName: string;
  /** The areas that the project's next estimate would start with. */
  nextAreas: readonly EstimateArea[];
  onEstimate: () => void;
  onOpenProject: () => void;
  onCreateQuote: () => void;
}

/** The content of History's footer, after an estimate was saved to a project. */
export function NextSteps({
  projectName,
  nextAreas,
  onEstimate,
  onOpenProject,
  onCreateQuote,
}: NextStepsProps): ReactElement {
  const hasNextAreas = nextAreas.length > 0;
  return (
    <>
      <View>
        <Text variant="rowTitle" numberOfLines={1}>
          Next for {projectName}
        </Text>
        <Text variant="meta" color="muted">
          {hasNextAreas
            ? `${formatAreaCount(nextAreas)} still to estimate · ${formatEstimateArea(nextAreas)}`
            : 'No measured area is left to estimate.'}
        </Text>
      </View>
      {hasNextAreas ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label="Create quote"
            onPress={onCreateQuote}
          />
          <Button
            label={`Estimate ${getAreaNoun(nextAreas)}s`}
            onPress={onEstimate}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label="Open project"
            onPress={onOpenProject}
          />
          <Button label="Create quote" onPress={onCreateQuote} />
        </ButtonRow>
      )}
    </>
  );
}
