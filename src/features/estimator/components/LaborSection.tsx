import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { memoizeSection } from '../../../components/form/memoizeSection';
import type { SectionProps } from './SectionProps';

export interface LaborSectionProps extends SectionProps {
  /** The label of the history entry that supplied the initial rates. */
  rateSourceLabel?: string;
}

function UnmemoizedLaborSection({
  form,
  rateSourceLabel,
}: LaborSectionProps): ReactElement {
  return (
    <Section step={4} title="Labor">
      <FieldRow>
        <MoneyField
          label="Labor rate"
          placeholder="Optional"
          perUnit="m²"
          currencyCode={form.values.currencyCode}
          {...form.getFieldProps('laborRateMinor')}
        />
        <NumberField
          label="Daily output"
          unit="m²"
          {...form.getFieldProps('dailyOutputM2')}
        />
      </FieldRow>
      {rateSourceLabel !== undefined && (
        <Text variant="meta" color="muted">
          Grout and labor start from your last estimate, “{rateSourceLabel}”.
        </Text>
      )}
    </Section>
  );
}

export const LaborSection = memoizeSection(
  ['laborRateMinor', 'dailyOutputM2', 'currencyCode'],
  UnmemoizedLaborSection,
);
