import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';
import type { EstimateFormValues } from '../../../domain/forms/estimateFormValues';
import type { Form } from '../../../hooks/useForm';

export interface SectionProps {
  form: Form<EstimateFormValues>;
}

/** Makes a keystroke render one section. `fieldNames` must list every value that it reads. */
export function memoizeSection<Props extends SectionProps>(
  fieldNames: readonly (keyof EstimateFormValues)[],
  Component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(
    Component,
    (previous, next) =>
      fieldNames.every(
        name =>
          previous.form.values[name] === next.form.values[name] &&
          previous.form.errors[name] === next.form.errors[name],
      ) &&
      (Object.keys(next) as (keyof Props)[]).every(
        key => key === 'form' || previous[key] === next[key],
      ),
  );
}
