import type { FormResult } from '../../src/domain/forms/parseFields';
import type { Form } from '../../src/hooks/useForm';
import type { FormViewProps } from '../../src/hooks/useFormScreen';
import type { ListFilter } from '../../src/hooks/useListFilter';
import type { QueryState } from '../../src/hooks/useQuery';

export const STORY_TODAY = '2027-01-12';

export const LONG_NAME =
  'Wolfeschlegelsteinhausen Property Management and Heritage Restoration Partners, north wing second-floor washrooms';

export const LONG_TEXT =
  'Lift the old floor, level the screed and fit a decoupling mat before tiling. Keep the side entrance clear for deliveries. '.repeat(
    5,
  );

export function noop(): void {}

export const LOADING_QUERY = { status: 'loading' } as const;

export const ERROR_QUERY = { status: 'error', retry: noop } as const;

export function createReadyQuery<Data>(data: Data): QueryState<Data> {
  return { status: 'ready', data };
}

export function createListFilter<const Filter = never>(
  search: string = '',
  value?: Filter,
): Omit<ListFilter<Filter>, 'onChange'> & { onChange: () => void } {
  return { search, value, onSearchChange: noop, onChange: noop, onClear: noop };
}

type Parse<Values> = (values: Values) => FormResult<unknown, Values>;

/** A form that never changes. With `parse`, it shows the real errors for `values`. */
export function createStaticForm<Values>(
  values: Values,
  parse?: Parse<Values>,
): Form<Values> {
  const result = parse?.(values);
  const errors: Form<Values>['errors'] =
    result && !result.ok ? result.errors : {};
  return {
    values,
    errors,
    isDirty: false,
    getFieldProps: name => ({
      value: values[name],
      error: errors[name],
      onChange: noop,
    }),
    focusField: noop,
    setValues: noop,
    submit: noop,
  };
}

export function createFormProps<Values>(
  values: Values,
  parse?: Parse<Values>,
): FormViewProps<Values> {
  return {
    form: createStaticForm(values, parse),
    saveStatus: 'idle',
    onSave: noop,
    onBack: noop,
  };
}
