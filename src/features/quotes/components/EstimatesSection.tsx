import type { ReactElement } from 'react';
import { CheckRow } from '../../../components/ui/CheckRow';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Section } from '../../../components/ui/Section';
import { formatEstimateArea } from '../../../domain/estimateText';
import { formatMoney, NO_PRICE_LABEL } from '../../../domain/numberFormat';
import {
  hasPricesIn,
  isEstimateOutdated,
  type QuoteProject,
} from '../../../domain/quoteEstimates';
import { formatTileSize } from '../../../domain/tileSizes';
import type {
  Calculation,
  CurrencyCode,
  QuoteLine,
} from '../../../domain/types';

interface EstimatesSectionProps {
  project: QuoteProject;
  lines: readonly QuoteLine[];
  currencyCode: CurrencyCode;
  onToggle: (estimate: Calculation, isBilled: boolean) => void;
}

function describeCost(
  estimate: Calculation,
  currencyCode: CurrencyCode,
): string {
  if (estimate.currencyCode !== currencyCode) {
    return `Prices in ${estimate.currencyCode} are not copied`;
  }
  const { laborCostMinor, materialCostMinor } = estimate.results;
  return hasPricesIn(estimate, currencyCode)
    ? formatMoney(laborCostMinor + materialCostMinor, currencyCode)
    : NO_PRICE_LABEL;
}

export function EstimatesSection({
  project,
  lines,
  currencyCode,
  onToggle,
}: EstimatesSectionProps): ReactElement {
  return (
    <Section title="Estimates">
      {project.estimates.map(estimate => (
        <CheckRow
          key={estimate.id}
          label={estimate.label}
          description={[
            formatEstimateArea(estimate.inputs.areas),
            formatTileSize(estimate.inputs),
            describeCost(estimate, currencyCode),
            isEstimateOutdated(estimate, project.areas) &&
              'Measurements changed since',
          ]
            .filter(Boolean)
            .join(' · ')}
          value={lines.some(line => line.sourceEstimate?.id === estimate.id)}
          onChange={isBilled => onToggle(estimate, isBilled)}
          trailing={estimate.isSample && <SampleBadge />}
        />
      ))}
    </Section>
  );
}
