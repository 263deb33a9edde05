import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Section } from '../../../components/ui/Section';
import { memoizeSection } from '../../../components/form/memoizeSection';
import type { SectionProps } from './SectionProps';

function AdhesiveFields({ form }: SectionProps): ReactElement {
  return (
    <>
      <NumberField
        label="Adhesive use"
        unit="kg/m²"
        hint="Printed on the bag. Adhesive counts once this is filled in."
        {...form.getFieldProps('adhesiveKgPerM2')}
      />
      <FieldRow>
        <NumberField
          label="Adhesive bag"
          unit="kg"
          {...form.getFieldProps('adhesiveBagKg')}
        />
        <MoneyField
          label="Adhesive bag price"
          placeholder="Optional"
          currencyCode={form.values.currencyCode}
          {...form.getFieldProps('adhesiveBagPriceMinor')}
        />
      </FieldRow>
    </>
  );
}

function UnmemoizedGroutSection({ form }: SectionProps): ReactElement {
  return (
    <Section step={3} title="Grout">
      <FieldRow>
        <NumberField
          label="Joint width"
          unit="mm"
          {...form.getFieldProps('jointWidthMm')}
        />
        <NumberField
          label="Joint depth"
          unit="mm"
          {...form.getFieldProps('jointDepthMm')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          label="Grout bag"
          unit="kg"
          {...form.getFieldProps('groutBagKg')}
        />
        <MoneyField
          label="Grout bag price"
          placeholder="Optional"
          currencyCode={form.values.currencyCode}
          {...form.getFieldProps('groutBagPriceMinor')}
        />
      </FieldRow>
      <CheckRow
        label="Include adhesive"
        {...form.getFieldProps('hasAdhesive')}
      />
      {form.values.hasAdhesive && <AdhesiveFields form={form} />}
    </Section>
  );
}

export const GroutSection = memoizeSection(
  [
    'jointWidthMm',
    'jointDepthMm',
    'groutBagKg',
    'groutBagPriceMinor',
    'hasAdhesive',
    'adhesiveKgPerM2',
    'adhesiveBagKg',
    'adhesiveBagPriceMinor',
    'currencyCode',
  ],
  UnmemoizedGroutSection,
);
