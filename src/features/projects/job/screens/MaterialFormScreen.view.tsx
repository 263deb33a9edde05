import type { ReactElement } from 'react';
import { FieldRow } from '../../../../components/form/FieldRow';
import { FormScreen } from '../../../../components/form/FormScreen';
import { MoneyField } from '../../../../components/form/MoneyField';
import { NumberField } from '../../../../components/form/NumberField';
import { TextField } from '../../../../components/form/TextField';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { toOptions } from '../../../../components/ui/option';
import { Section } from '../../../../components/ui/Section';
import {
  changeMaterialType,
  type MaterialFormValues,
} from '../../../../domain/forms/materialForm';
import { MATERIAL_TYPE_LABELS } from '../../../../domain/material';
import { MATERIAL_TYPES } from '../../../../domain/types';
import type { FormViewProps } from '../../../../hooks/useFormScreen';

const TYPE_OPTIONS = toOptions(MATERIAL_TYPES, MATERIAL_TYPE_LABELS);

export function MaterialFormView({
  form,
  ...screen
}: FormViewProps<MaterialFormValues>): ReactElement {
  const { values } = form;
  return (
    <FormScreen
      {...screen}
      title={screen.onDelete ? 'Edit material' : 'New material'}
      deleteLabel="Delete material"
    >
      <Section title="Material">
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={type => form.setValues(changeMaterialType(values, type))}
        />
        <TextField label="Name" {...form.getFieldProps('name')} />
      </Section>
      <Section title="Quantity and price">
        <FieldRow>
          <NumberField
            label="Quantity needed"
            {...form.getFieldProps('quantityNeeded')}
          />
          <TextField label="Unit" {...form.getFieldProps('unit')} />
        </FieldRow>
        <MoneyField
          label="Unit price"
          placeholder="Optional"
          currencyCode={values.currencyCode}
          {...form.getFieldProps('unitPriceMinor')}
        />
      </Section>
    </FormScreen>
  );
}
