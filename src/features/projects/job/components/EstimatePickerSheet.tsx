import { useCallback, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import type { Page, PageRequest } from '../../../../data/paging';
import type { Repository } from '../../../../data/repository';
import { usePagedQuery } from '../../../../hooks/usePagedQuery';
import {
  EstimatePickerView,
  type NamedCalculation,
} from './EstimatePickerSheet.view';

interface EstimatePickerSheetProps {
  projectId: string;
  onSelect: (calculationId: string) => void;
  onClose: () => void;
}

/** The project's own estimates, then the rest of the history. */
async function readProjectFirst(
  { calculations }: Repository,
  projectId: string,
  request: PageRequest,
): Promise<Page<NamedCalculation>> {
  const linked = request.cursor
    ? []
    : await calculations.listByProject(projectId);
  const page = await calculations.list(request);
  return {
    ...page,
    rows: [
      ...linked.reverse().map(row => ({ ...row, projectName: 'This project' })),
      ...page.rows.filter(row => row.projectId !== projectId),
    ],
  };
}

function EstimatePicker({
  projectId,
  ...actions
}: EstimatePickerSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const pagedQuery = usePagedQuery<NamedCalculation>(
    useCallback(
      (repository, page) =>
        search
          ? repository.calculations.list({ search, ...page })
          : readProjectFirst(repository, projectId, page),
      [search, projectId],
    ),
  );
  return (
    <EstimatePickerView
      {...pagedQuery}
      {...actions}
      search={search}
      onSearchChange={setSearch}
    />
  );
}

export function EstimatePickerSheet(
  props: EstimatePickerSheetProps,
): ReactElement {
  return (
    <Portal>
      <EstimatePicker {...props} />
    </Portal>
  );
}
