import type { ReactElement } from 'react';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ProjectField } from '../../../components/records/ProjectField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { toOptions } from '../../../components/ui/option';
import { Section } from '../../../components/ui/Section';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  areAmountsLocked,
  parseQuoteAmounts,
  type ParsedQuoteAmounts,
} from '../../../domain/forms/quoteAmountsForm';
import {
  listSelectableStatuses,
  type QuoteFormValues,
} from '../../../domain/forms/quoteForm';
import { changeIssueDate } from '../../../domain/forms/quotePrefill';
import { formatCount, formatMoney } from '../../../domain/numberFormat';
import type { ProjectReference } from '../../../domain/project';
import { QUOTE_STATUS_LABELS } from '../../../domain/quoteStatus';
import type { Calculation, QuoteStatus } from '../../../domain/types';
import type { FormViewProps } from '../../../hooks/useFormScreen';
import { EstimatesSection } from '../components/EstimatesSection';
import { QuoteLinesSection } from '../components/QuoteLinesSection';
import { RatesSection } from '../components/RatesSection';
import type { ServiceFieldProps } from '../components/ServiceField';
import { TotalsSection } from '../components/TotalsSection';

interface QuoteFormViewProps
  extends FormViewProps<QuoteFormValues>, ServiceFieldProps {
  title: string;
  onPickProject: (project: ProjectReference | null) => void;
  onToggleEstimate: (estimate: Calculation, isBilled: boolean) => void;
  onRevert: () => void;
}

interface LiveTotalProps {
  values: QuoteFormValues;
  priced: ParsedQuoteAmounts | null;
}

function LiveTotal({ values, priced }: LiveTotalProps): ReactElement {
  const missingCount = values.lines.filter(line => line.isPriceMissing).length;
  return (
    <ValueRow
      variant="total"
      label={
        missingCount > 0
          ? `Total (${formatCount(missingCount, 'price')} missing)`
          : 'Total'
      }
      value={
        priced
          ? formatMoney(priced.totals.totalMinor, values.currencyCode)
          : 'Check amounts'
      }
    />
  );
}

function StatusSection({ form, onRevert }: QuoteFormViewProps): ReactElement {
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

export function QuoteFormView(props: QuoteFormViewProps): ReactElement {
  const { form } = props;
  const { project, lines, currencyCode } = form.values;
  const isLocked = areAmountsLocked(form.values);
  const result = parseQuoteAmounts(form.values);
  const priced = result.ok ? result.value : null;
  return (
    <FormScreen
      title={props.title}
      saveStatus={props.saveStatus}
      summary={<LiveTotal values={form.values} priced={priced} />}
      onSave={props.onSave}
      onBack={props.onBack}
    >
      {isLocked && (
        <Section>
          <Notice
            tone="warning"
            icon="lock-outline"
            message="This quote is accepted, so its amounts are locked."
          />
          <Button
            variant="secondary"
            label="Revert to draft"
            onPress={props.onRevert}
          />
        </Section>
      )}
      <Section title="Client">
        <ProjectField value={project} onChange={props.onPickProject} />
        <TextField
          label="Client name"
          kind="name"
          {...form.getFieldProps('clientName')}
        />
      </Section>
      {project && project.estimates.length > 0 && !isLocked && (
        <EstimatesSection
          project={project}
          lines={lines}
          currencyCode={currencyCode}
          onToggle={props.onToggleEstimate}
        />
      )}
      <RatesSection {...props} />
      <QuoteLinesSection form={form} />
      <TotalsSection form={form} priced={priced} />
      <StatusSection {...props} />
    </FormScreen>
  );
}
