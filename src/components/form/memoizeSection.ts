import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';
import type { Form } from '../../hooks/useForm';

/** Makes a keystroke render one section. `fieldNames` must list every value that it reads. */
export function memoizeSection<Values, Props extends { form: Form<Values> }>(
  fieldNames: readonly (keyof Values)[],
  Component: FunctionComponent<Props & { form: Form<Values> }>,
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
