import { useDependencies } from '../../../contexts/DependenciesContext';
import { useDialogs } from '../../../contexts/DialogContext';
import { useRepository } from '../../../contexts/RepositoryContext';
import { useToast } from '../../../contexts/ToastContext';
import { areAmountsLocked } from '../../../domain/forms/quoteAmountsForm';
import type { QuoteFormValues } from '../../../domain/forms/quoteForm';
import {
  addEstimate,
  planProjectPrefill,
  planServicePrefill,
  removeEstimate,
  type Prefill,
} from '../../../domain/forms/quotePrefill';
import { getProjectName, type ProjectReference } from '../../../domain/project';
import {
  formatEstimateLabels,
  hasSharedArea,
  listOverlappingEstimates,
  toSourceEstimate,
} from '../../../domain/sourceEstimate';
import type { Calculation, Service } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';
import { useReplacementPrompt } from '../../../hooks/useReplacementPrompt';
import { readQuoteProject } from '../readQuoteSources';

const FIELD_NOUNS: Record<string, string> = {
  clientName: 'client name',
  areaM2: 'area',
  laborRateMinor: 'labor rate',
  materialRateMinor: 'material rate',
  lines: 'estimate lines',
};

interface QuotePrefillHandlers {
  onPickProject: (project: ProjectReference | null) => Promise<void>;
  onPickService: (service: Service, previousService?: Service) => Promise<void>;
  onToggleEstimate: (estimate: Calculation, isBilled: boolean) => Promise<void>;
}

/** Fills the form from a project, service or estimate, and asks before it replaces the user's input. */
export function useQuotePrefill({
  values,
  setValues,
}: Form<QuoteFormValues>): QuotePrefillHandlers {
  const repository = useRepository();
  const { generateId } = useDependencies();
  const { confirm } = useDialogs();
  const showToast = useToast();
  const promptReplacement = useReplacementPrompt();

  async function applyPrefill(
    { changes, overwrites }: Prefill,
    sourceName: string,
  ): Promise<void> {
    const nouns = Object.keys(overwrites).map(name => FIELD_NOUNS[name]);
    const isReplacing =
      nouns.length > 0 &&
      (await confirm({
        title: 'Replace what you entered?',
        message: `${sourceName} would replace your ${nouns.join(' and ')}.`,
        cancelLabel: 'Keep mine',
        confirmLabel: 'Replace',
      }));
    setValues(isReplacing ? { ...changes, ...overwrites } : changes);
  }

  async function pickProject(reference: ProjectReference): Promise<void> {
    const project = await readQuoteProject(repository, reference).catch(
      () => null,
    );
    if (!project) {
      showToast('Could not load the project, try again', 'danger');
    } else if (areAmountsLocked(values)) {
      setValues({ project });
    } else {
      await applyPrefill(
        planProjectPrefill(values, project, generateId),
        getProjectName(project),
      );
    }
  }

  async function billEstimate(estimate: Calculation): Promise<void> {
    const overlapping = listOverlappingEstimates(
      estimate,
      values.lines,
      values.project?.areas ?? [],
    );
    const isCertain = overlapping.some(other =>
      hasSharedArea(other, toSourceEstimate(estimate)),
    );
    const replaced = await promptReplacement(overlapping, {
      title: 'Use this estimate instead?',
      message: `It ${isCertain ? 'shares an area with' : 'looks like the same work as'} ${formatEstimateLabels(overlapping)}, whose lines would leave the quote so that nothing is billed twice.`,
      canKeepBoth: !isCertain,
    });
    if (replaced) {
      setValues(addEstimate(values, estimate, replaced, generateId));
    }
  }

  return {
    onPickProject: async reference =>
      reference ? pickProject(reference) : setValues({ project: null }),
    onPickService: (service, previousService) =>
      applyPrefill(
        planServicePrefill(values, service, previousService),
        service.name,
      ),
    onToggleEstimate: async (estimate, isBilled) =>
      isBilled
        ? billEstimate(estimate)
        : setValues(removeEstimate(values, estimate)),
  };
}
