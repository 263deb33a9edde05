import { useNavigation } from '@react-navigation/native';
import type { Repository } from '../data/repository';
import type { FormResult } from '../domain/forms/parseFields';
import { useDeletion, type Deletion } from './useDeletion';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useForm, type Form } from './useForm';
import { useSave, type SaveStatus } from './useSave';

interface FormScreenOptions<Values, Output, Result> {
  initialValues: Values;
  parse: (values: Values) => FormResult<Output, Values>;
  write: (repository: Repository, value: Output) => Promise<Result>;
  /** Leaves the screen. Defaults to going back. */
  onSaved?: (result: Result, value: Output) => void;
  /** Given when the form edits an existing record. `onDeleted` defaults to going back. */
  deletion?: Deletion;
}

/** The props of every form's view. */
export interface FormViewProps<Values> {
  form: Form<Values>;
  saveStatus: SaveStatus;
  onSave: () => void;
  onBack: () => void;
  onDelete?: () => void;
}

/** Form state, validation, saving, deletion and the discard prompt for one screen. */
export function useFormScreen<Values extends object, Output, Result>({
  initialValues,
  parse,
  write,
  onSaved,
  deletion,
}: FormScreenOptions<Values, Output, Result>): FormViewProps<Values> {
  const navigation = useNavigation();
  const form = useForm(initialValues);
  const { status, save } = useSave();
  const deleteRecord = useDeletion();
  const allowLeaving = useDiscardPrompt(form.isDirty);
  const goBack = (): void => navigation.goBack();

  function saveValue(value: Output): void {
    void save(
      repository => write(repository, value),
      result => {
        allowLeaving();
        (onSaved ?? goBack)(result, value);
      },
    );
  }

  function leaveAfterDeletion(): void {
    allowLeaving();
    (deletion?.onDeleted ?? goBack)();
  }

  return {
    form,
    saveStatus: status,
    onSave: () => form.submit(parse, saveValue),
    onBack: goBack,
    onDelete:
      deletion &&
      (() => deleteRecord({ ...deletion, onDeleted: leaveAfterDeletion })),
  };
}
