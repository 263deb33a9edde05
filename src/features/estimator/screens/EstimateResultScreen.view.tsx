import type { ReactElement } from 'react';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { Screen } from '../../../components/screen/Screen';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { Estimate } from '../../../domain/estimateText';
import { EstimateResults } from '../components/EstimateResults';

interface EstimateResultViewProps {
  estimate: Estimate;
  onPlanLayout: () => void;
  onSave: () => void;
  /** Returns to the inputs. */
  onBack: () => void;
}

export function EstimateResultView({
  estimate,
  onPlanLayout,
  onSave,
  onBack,
}: EstimateResultViewProps): ReactElement {
  return (
    <Screen
      title="Estimate"
      onBack={onBack}
      headerAction={{ label: 'Edit', onPress: onBack }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Plan layout"
            onPress={onPlanLayout}
          />
          <Button label="Save" onPress={onSave} />
        </ButtonRow>
      }
    >
      <PageScrollView>
        <EstimateResults estimate={estimate} />
      </PageScrollView>
    </Screen>
  );
}
