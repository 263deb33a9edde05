import type { ReactElement } from 'react';
import { DateField } from '../../../../components/form/DateField';
import { FieldRow } from '../../../../components/form/FieldRow';
import { FormScreen } from '../../../../components/form/FormScreen';
import { NumberField } from '../../../../components/form/NumberField';
import { SelectField } from '../../../../components/form/SelectField';
import { TextField } from '../../../../components/form/TextField';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import type { Option } from '../../../../components/ui/option';
import { Section } from '../../../../components/ui/Section';
import {
  changeOrderMaterial,
  type OrderFormValues,
} from '../../../../domain/forms/orderForm';
import { calculateShortfall } from '../../../../domain/material';
import { formatQuantity } from '../../../../domain/materialUnit';
import { formatNumber } from '../../../../domain/numberFormat';
import type { CalendarDate, MaterialSummary } from '../../../../domain/types';
import type { FormViewProps } from '../../../../hooks/useFormScreen';
import { ORDER_STATUS_OPTIONS } from '../components/OrderStatusSheet';

/** A longer unit would leave no width for the quantity. The hint shows it in full. */
const MAX_SUFFIX_LENGTH = 16;

interface OrderFormViewProps extends FormViewProps<OrderFormValues> {
  materials: readonly MaterialSummary[];
  suppliers: readonly string[];
}

function toMaterialOption(material: MaterialSummary): Option<string> {
  const needed = formatQuantity(material.quantityNeeded, material.unit);
  return {
    value: material.id,
    label: material.name,
    description: `Needed ${needed} · Left to order ${formatNumber(calculateShortfall(material))}`,
  };
}

function ItemSection({
  form,
  materials,
}: Pick<OrderFormViewProps, 'form' | 'materials'>): ReactElement {
  const { values } = form;
  const options = materials.map(toMaterialOption);
  const linked = options.find(option => option.value === values.materialId);
  return (
    <Section title="What to order">
      {options.length > 0 && (
        <SelectField
          label="Material"
          options={options}
          value={values.materialId}
          placeholder="Choose, or type an item below"
          hint={linked?.description}
          onChange={id =>
            form.setValues(changeOrderMaterial(values, materials, id))
          }
          onClear={() => form.setValues({ materialId: null })}
        />
      )}
      {linked ? (
        <NumberField
          label="Quantity"
          unit={values.unit.slice(0, MAX_SUFFIX_LENGTH)}
          {...form.getFieldProps('quantity')}
        />
      ) : (
        <>
          <TextField label="Item" {...form.getFieldProps('materialName')} />
          <FieldRow>
            <NumberField label="Quantity" {...form.getFieldProps('quantity')} />
            <TextField
              label="Unit"
              placeholder="Optional"
              {...form.getFieldProps('unit')}
            />
          </FieldRow>
        </>
      )}
    </Section>
  );
}

export function OrderFormView({
  form,
  materials,
  suppliers,
  ...screen
}: OrderFormViewProps): ReactElement {
  const supplier = form.getFieldProps('supplier');
  const expectedDate = form.getFieldProps('expectedDate');
  // Setting both clears the expected date's error, which depends on the order date.
  const changeOrderDate = (orderDate: CalendarDate): void =>
    form.setValues({ orderDate, expectedDate: expectedDate.value });
  return (
    <FormScreen
      {...screen}
      title={screen.onDelete ? 'Edit order' : 'New order'}
      deleteLabel="Delete order"
    >
      <ItemSection form={form} materials={materials} />
      <Section title="Supplier and delivery">
        <TextField label="Supplier" kind="name" {...supplier} />
        {suppliers.length > 0 && (
          <ChipGroup
            label="Recent suppliers"
            options={suppliers.map(name => ({ value: name, label: name }))}
            value={supplier.value}
            onChange={supplier.onChange}
          />
        )}
        <DateField
          label="Order date"
          {...form.getFieldProps('orderDate')}
          onChange={changeOrderDate}
        />
        <DateField
          label="Expected date"
          {...expectedDate}
          suggestedDate={form.values.orderDate}
          onClear={() => expectedDate.onChange(null)}
        />
        <SelectField
          label="Status"
          options={ORDER_STATUS_OPTIONS}
          {...form.getFieldProps('status')}
        />
      </Section>
    </FormScreen>
  );
}
