import { useToast } from '../contexts/ToastContext';
import { SAVE_FAILED_MESSAGE, useSave, type Save } from './useSave';

/** For a write outside a form, such as a toggle: a failure appears as a toast. */
export function useAction(): Save {
  const showToast = useToast();
  return useSave(() => showToast(SAVE_FAILED_MESSAGE, 'danger')).save;
}
