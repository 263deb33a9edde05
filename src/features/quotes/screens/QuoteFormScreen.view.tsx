import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ProjectField } from '../../../components/records/ProjectField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  areAmountsLocked,
  parseQuoteAmounts,
  type ParsedQuoteAmounts,
} from '../../../domain/forms/quoteAmountsForm';
import type { QuoteFormValues } from '../../../domain/forms/quoteForm';
import { formatCount, formatMoney } from '../../../domain/numberFormat';
import type { ProjectReference } from '../../../domain/project';
import type { Calculation } from '../../../domain/types';
import type { FormViewProps } from '../../../hooks/useFormScreen';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { EstimatesSection } from '../components/EstimatesSection';
import { QuoteLinesSection } from '../components/QuoteLinesSection';
import { RatesSection } from '../components/RatesSection';
import type { ServiceFieldProps } from '../components/ServiceField';
import { StatusSection } from '../components/StatusSection';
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

export function QuoteFormView(props: QuoteFormViewProps): ReactElement {
  const { form } = props;
  const { project, lines, currencyCode } = form.values;
  const onRevert = useStableCallback(props.onRevert);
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
            onPress={onRevert}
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
      <StatusSection form={form} onRevert={onRevert} />
    </FormScreen>
  );
}
