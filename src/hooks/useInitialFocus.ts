import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import type { Form } from './useForm';

/** Saves a tap where typing is the only sensible first step. */
export function useInitialFocus<Values>(
  form: Form<Values>,
  name: keyof Values | undefined,
): void {
  const focusField = useEffectEvent(() => {
    // A KeyboardAvoidingView that mounts under an open keyboard gets no event for it.
    if (
      name !== undefined &&
      form.values[name] === '' &&
      !Keyboard.isVisible()
    ) {
      form.focusField(name);
    }
  });
  useEffect(() => focusField(), []);
}
