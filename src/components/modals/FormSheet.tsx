import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import type { FormResult } from '../../domain/forms/parseFields';
import { useConfirmDiscard } from '../../hooks/useDiscardPrompt';
import { useForm, type Form } from '../../hooks/useForm';
import { useInitialFocus } from '../../hooks/useInitialFocus';
import type { SaveStatus } from '../../hooks/useSave';
import { spacing } from '../../theme/tokens';
import { FormScrollView } from '../form/FormScrollView';
import { SaveBar } from '../form/SaveBar';
import { SheetFrame } from './SheetFrame';

interface FormSheetProps<Values, Output> {
  title: string;
  initialValues: Values;
  parse: (values: Values) => FormResult<Output, Values>;
  submitLabel: string;
  /** The owner closes the sheet once it has used the value. */
  onSubmit: (value: Output) => void;
  onClose: () => void;
  /** Takes the keyboard when the sheet opens, if it is empty. */
  initialFocus?: keyof Values;
  saveStatus?: SaveStatus;
  /** A second button, such as Remove. */
  secondaryButton?: ReactNode;
  renderFields: (form: Form<Values>) => ReactNode;
}

function FormSheetContent<Values extends object, Output>(
  props: FormSheetProps<Values, Output>,
): ReactElement {
  const form = useForm(props.initialValues);
  const confirmDiscard = useConfirmDiscard();
  useInitialFocus(form, props.initialFocus);
  return (
    <SheetFrame
      title={props.title}
      onClose={props.onClose}
      confirmClose={form.isDirty ? confirmDiscard : undefined}
      footer={
        <SaveBar
          label={props.submitLabel}
          status={props.saveStatus}
          secondaryButton={props.secondaryButton}
          onSave={() => form.submit(props.parse, props.onSubmit)}
        />
      }
    >
      <FormScrollView contentStyle={styles.fields}>
        {props.renderFields(form)}
      </FormScrollView>
    </SheetFrame>
  );
}

/** A short form in a keyboard-aware sheet, open while it is mounted. */
export function FormSheet<Values extends object, Output>(
  props: FormSheetProps<Values, Output>,
): ReactElement {
  return (
    <Portal>
      <FormSheetContent {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingBottom: spacing.xs,
  },
});
