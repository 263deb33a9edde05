import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import type { Calculation } from '../../../domain/types';
import { AreaSection, type AreaSectionProps } from '../components/AreaSection';
import { GroutSection } from '../components/GroutSection';
import {
  LaborSection,
  type LaborSectionProps,
} from '../components/LaborSection';
import type { RecentTileProps } from '../components/TileChips';
import { TileSection } from '../components/TileSection';

interface EstimatorViewProps
  extends AreaSectionProps, RecentTileProps, LaborSectionProps {
  /** The history entry that is recalculated. */
  original?: Calculation;
  onCalculate: () => void;
  onBack: () => void;
}

function describeRecalculation(
  original: Calculation,
  currencyCode: string,
): string {
  const message = `This starts from “${original.label}” and saves as a new estimate.`;
  return original.currencyCode === currencyCode
    ? message
    : `${message} Its prices were in ${original.currencyCode}, so they are left blank.`;
}

export function EstimatorView({
  form,
  selection,
  recentTiles,
  rateSourceLabel,
  original,
  onAddRoom,
  onCalculate,
  onBack,
}: EstimatorViewProps): ReactElement {
  return (
    <FormScreen
      title="Estimator"
      saveLabel="Calculate"
      onSave={onCalculate}
      onBack={onBack}
    >
      {original && (
        <Section>
          <Notice
            tone="primary"
            message={describeRecalculation(original, form.values.currencyCode)}
          />
        </Section>
      )}
      <AreaSection form={form} selection={selection} onAddRoom={onAddRoom} />
      <TileSection form={form} recentTiles={recentTiles} />
      <GroutSection form={form} />
      <LaborSection form={form} rateSourceLabel={rateSourceLabel} />
    </FormScreen>
  );
}
