export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function toOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map(value => ({ value, label: labels[value] }));
}
