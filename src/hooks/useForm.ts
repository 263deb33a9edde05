import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { FieldErrors, FormResult } from '../domain/forms/parseFields';

export interface FieldHandle {
  isTextInput: boolean;
  /** Scrolls to the field, and gives a text input the keyboard. */
  focus: () => void;
}

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  onNext?: () => void;
  handleRef?: (handle: FieldHandle | null) => void;
}

export interface Form<Values> {
  values: Values;
  errors: FieldErrors<Values>;
  isDirty: boolean;
  getFieldProps: <Name extends keyof Values>(
    name: Name,
  ) => FieldProps<Values[Name]>;
  focusField: (name: keyof Values) => void;
  /** Clears the errors of the changed fields. */
  setValues: (changes: Partial<Values>) => void;
  /** Calls `onValid` with the parsed value, or shows the errors and moves to the first. */
  submit: <Output>(
    parse: (values: Values) => FormResult<Output, Values>,
    onValid: (value: Output) => void,
  ) => void;
}

interface FormState<Values> {
  values: Values;
  errors: FieldErrors<Values>;
}

type FieldCallbacks = Required<
  Pick<FieldProps<unknown>, 'onChange' | 'onNext' | 'handleRef'>
>;

interface FieldRegistry<Values> {
  initialValues: Values;
  names: (keyof Values)[];
  focusFirstOf: (candidates: (keyof Values)[]) => void;
  callbacks: Record<keyof Values, FieldCallbacks>;
}

function applyChanges<Values extends object>(
  state: FormState<Values>,
  changes: Partial<Values>,
): FormState<Values> {
  const errors = { ...state.errors };
  for (const name of Object.keys(changes) as (keyof Values)[]) {
    delete errors[name];
  }
  return { values: { ...state.values, ...changes }, errors };
}

/** Creates each field's callbacks once, so that a memoized field renders only when it changes. */
function createFieldRegistry<Values extends object>(
  initialValues: Values,
  setValues: (changes: Partial<Values>) => void,
): FieldRegistry<Values> {
  const names = Object.keys(initialValues) as (keyof Values)[];
  const handles = new Map<keyof Values, FieldHandle | null>();

  function focusFirstOf(candidates: (keyof Values)[]): void {
    const handle = candidates.map(name => handles.get(name)).find(Boolean);
    if (!handle?.isTextInput) {
      Keyboard.dismiss();
    }
    handle?.focus();
  }

  const entries = names.map((name, index): [keyof Values, FieldCallbacks] => [
    name,
    {
      onChange: value => setValues({ [name]: value } as Partial<Values>),
      onNext: () =>
        focusFirstOf(
          names.slice(index + 1).filter(next => handles.get(next)?.isTextInput),
        ),
      handleRef: handle => void handles.set(name, handle),
    },
  ]);

  return {
    initialValues,
    names,
    focusFirstOf,
    callbacks: Object.fromEntries(entries) as Record<
      keyof Values,
      FieldCallbacks
    >,
  };
}

/** `initialValues` lists every field in screen order, which Next and the first error follow. */
export function useForm<Values extends object>(
  initialValues: Values,
): Form<Values> {
  const [{ values, errors }, setState] = useState<FormState<Values>>({
    values: initialValues,
    errors: {},
  });
  const setValues = (changes: Partial<Values>): void =>
    setState(state => applyChanges(state, changes));
  const [fields] = useState(() =>
    createFieldRegistry(initialValues, setValues),
  );

  return {
    values,
    errors,
    isDirty: fields.names.some(
      name => values[name] !== fields.initialValues[name],
    ),
    getFieldProps: name => ({
      value: values[name],
      error: errors[name],
      ...fields.callbacks[name],
    }),
    focusField: name => fields.focusFirstOf([name]),
    setValues,
    submit(parse, onValid) {
      const result = parse(values);
      setState(state => ({ ...state, errors: result.ok ? {} : result.errors }));
      if (result.ok) {
        Keyboard.dismiss();
        onValid(result.value);
        return;
      }
      fields.focusFirstOf(fields.names.filter(name => result.errors[name]));
      AccessibilityInfo.announceForAccessibility(
        Object.values(result.errors).join('. '),
      );
    },
  };
}
