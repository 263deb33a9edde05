import type { ReactElement } from 'react';
import { Section } from '../../../components/ui/Section';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  describeAreaSize,
  listInputRows,
  type Estimate,
} from '../../../domain/estimateText';

export function EstimateInputs({
  estimate,
}: {
  estimate: Estimate;
}): ReactElement {
  return (
    <>
      <Section title="Measurements">
        {estimate.inputs.areas.map((area, index) => (
          <ValueRow
            key={area.areaId ?? index}
            label={area.name ?? 'Room'}
            value={describeAreaSize(area)}
          />
        ))}
      </Section>
      <Section title="Tile and rates">
        {listInputRows(estimate).map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Section>
    </>
  );
}
