import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { areAmountsLocked } from '../../../domain/forms/quoteAmountsForm';
import { formatNumber } from '../../../domain/numberFormat';
import { calculateAreaLimitM2 } from '../../../domain/quoteEstimates';
import { ServiceField, type ServiceFieldProps } from './ServiceField';

export function RatesSection(props: ServiceFieldProps): ReactElement {
  const { values, errors, getFieldProps } = props.form;
  const limitM2 = calculateAreaLimitM2(values.project, values.lines);
  const isDisabled = areAmountsLocked(values);
  const rateProps = {
    currencyCode: values.currencyCode,
    perUnit: 'm²',
    isDisabled,
  };
  // A field with an error stays visible, so that the error can be corrected.
  const isFullyEstimated =
    limitM2 === 0 &&
    values.areaM2 === '' &&
    !errors.laborRateMinor &&
    !errors.materialRateMinor;
  return (
    <Section title="Area and rates">
      <ServiceField {...props} />
      {isFullyEstimated ? (
        <Text variant="meta" color="muted">
          The estimates already price the whole area.
        </Text>
      ) : (
        <>
          <NumberField
            label="Area"
            unit="m²"
            hint={
              limitM2
                ? `${formatNumber(limitM2, 2)} m² is in no ticked estimate, and is billed only at the rates below`
                : undefined
            }
            isDisabled={isDisabled}
            {...getFieldProps('areaM2')}
          />
          <FieldRow>
            <MoneyField
              label="Labor rate"
              {...rateProps}
              {...getFieldProps('laborRateMinor')}
            />
            <MoneyField
              label="Material rate"
              {...rateProps}
              {...getFieldProps('materialRateMinor')}
            />
          </FieldRow>
        </>
      )}
    </Section>
  );
}
