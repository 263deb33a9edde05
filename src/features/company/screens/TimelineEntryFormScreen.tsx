import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useToday } from '../../../contexts/TodayContext';
import {
  parseTimelineEntryForm,
  toTimelineEntryFormValues,
} from '../../../domain/forms/companyForms';
import type { TimelineEntry } from '../../../domain/types';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import type { StackScreenProps } from '../../../navigation/types';
import { createTimelineEntryDeletion } from '../companyDeletions';
import { TimelineEntryFormView } from './TimelineEntryFormScreen.view';

function TimelineEntryForm({
  entry,
}: {
  entry: TimelineEntry | undefined;
}): ReactElement {
  const id = useRecordId(entry?.id);
  const formProps = useFormScreen({
    initialValues: toTimelineEntryFormValues(entry, useToday()),
    parse: parseTimelineEntryForm,
    write: ({ company }, fields) => company.timeline.save({ ...fields, id }),
    deletion: entry && createTimelineEntryDeletion(entry),
  });
  return <TimelineEntryFormView {...formProps} />;
}

export function TimelineEntryFormScreen({
  navigation,
  route,
}: StackScreenProps<'TimelineEntryForm'>): ReactElement {
  const query = useInitialQuery(
    async ({ company }) =>
      route.params && company.timeline.get(route.params.entryId),
  );
  return (
    <RecordBoundary title="Milestone" onBack={navigation.goBack} query={query}>
      {entry => <TimelineEntryForm entry={entry} />}
    </RecordBoundary>
  );
}
