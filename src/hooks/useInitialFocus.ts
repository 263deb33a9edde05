import { useEffect, useEffectEvent } from 'react';
import type { Form } from './useForm';

/** Saves a tap where typing is the only sensible first step. */
export function useInitialFocus<Values>(
  form: Form<Values>,
  name: keyof Values | undefined,
): void {
  const focusField = useEffectEvent(() => {
    if (name !== undefined && form.values[name] === '') {
      form.focusField(name);
    }
  });
  useEffect(() => focusField(), []);
}
