import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function NumberField(props: Omit<TextFieldProps, 'kind'>): ReactElement {
  return <TextField {...props} kind="number" />;
}
