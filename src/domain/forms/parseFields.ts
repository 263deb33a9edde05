export type FieldResult<Value> =
  { ok: true; value: Value } | { ok: false; message: string };

export type FieldParser<Value, Input = string> = (
  input: Input,
) => FieldResult<Value>;

/** Messages for the user, by field name. */
export type FieldErrors<Values> = { [Name in keyof Values]?: string };

export type FormResult<Output, Values> =
  { ok: true; value: Output } | { ok: false; errors: FieldErrors<Values> };

type FieldParsers<Values> = {
  [Name in keyof Values]?: FieldParser<unknown, Values[Name]>;
};

type ParsedFields<Values, Parsers> = {
  [Name in keyof Values]: Name extends keyof Parsers
    ? Parsers[Name] extends FieldParser<infer Value, never>
      ? Value
      : never
    : Values[Name];
};

/** Runs every parser and collects all errors. A field without a parser passes through. */
export function parseFields<
  Values extends object,
  Parsers extends FieldParsers<Values>,
>(
  values: Values,
  parsers: Parsers,
): FormResult<ParsedFields<Values, Parsers>, Values> {
  const parsed: Partial<Record<keyof Values, unknown>> = { ...values };
  const errors: FieldErrors<Values> = {};
  for (const name of Object.keys(parsers) as (keyof Values)[]) {
    const parser = (parsers as FieldParsers<Values>)[name];
    const result = parser?.(values[name]);
    if (result?.ok) {
      parsed[name] = result.value;
    } else if (result) {
      errors[name] = result.message;
    }
  }
  return Object.keys(errors).length > 0
    ? { ok: false, errors }
    : { ok: true, value: parsed as ParsedFields<Values, Parsers> };
}
