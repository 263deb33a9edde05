import type { ReactElement } from 'react';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { memoizeSection } from '../../../components/form/memoizeSection';
import { toOptions } from '../../../components/ui/option';
import { Section } from '../../../components/ui/Section';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { areAmountsLocked } from '../../../domain/forms/quoteAmountsForm';
import {
  listSelectableStatuses,
  type QuoteFormValues,
} from '../../../domain/forms/quoteForm';
import { changeIssueDate } from '../../../domain/forms/quotePrefill';
import { QUOTE_STATUS_LABELS } from '../../../domain/quoteStatus';
import type { QuoteStatus } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';

interface StatusSectionProps {
  form: Form<QuoteFormValues>;
  onRevert: () => void;
}

function UnmemoizedStatusSection({
  form,
  onRevert,
}: StatusSectionProps): ReactElement {
  const { values } = form;
  const statuses = listSelectableStatuses(values.storedStatus);

  function changeStatus(status: QuoteStatus): void {
    if (areAmountsLocked(values) && status === 'draft') {
      onRevert();
    } else {
      form.setValues({ status });
    }
  }

  return (
    <Section title="Status and dates">
      <SegmentedControl
        label="Status"
        options={toOptions(statuses, QUOTE_STATUS_LABELS)}
        value={values.status}
        onChange={changeStatus}
      />
      <FieldRow>
        <DateField
          label="Issue date"
          {...form.getFieldProps('issueDate')}
          onChange={date => form.setValues(changeIssueDate(values, date))}
        />
        <DateField label="Valid until" {...form.getFieldProps('validUntil')} />
      </FieldRow>
    </Section>
  );
}

export const StatusSection = memoizeSection(
  ['status', 'storedStatus', 'issueDate', 'validUntil'],
  UnmemoizedStatusSection,
);
