import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useToast } from '../../../contexts/ToastContext';
import {
  parseInquiryForm,
  toInquiryFormValues,
} from '../../../domain/forms/inquiryForm';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialFocus } from '../../../hooks/useInitialFocus';
import { useInitialQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import type {
  StackNavigation,
  StackScreenProps,
} from '../../../navigation/types';
import { STORED_MESSAGE } from '../inquiryText';
import { readInquiry, type InquiryWithProject } from '../readInquiry';
import { InquiryFormView } from './InquiryFormScreen.view';

function InquiryForm({
  inquiry,
  project = null,
}: Partial<InquiryWithProject>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const showToast = useToast();
  const id = useRecordId(inquiry?.id);

  function openSavedInquiry(): void {
    AccessibilityInfo.announceForAccessibility(STORED_MESSAGE);
    navigation.replace('InquiryDetail', { inquiryId: id, isJustSaved: true });
  }

  function closeEditedInquiry(): void {
    showToast('Changes stored on this device');
    navigation.goBack();
  }

  const formProps = useFormScreen({
    initialValues: toInquiryFormValues(inquiry, project),
    parse: parseInquiryForm,
    write: ({ inquiries }, fields) =>
      inquiries.save({ ...fields, id, status: inquiry?.status ?? 'new' }),
    onSaved: inquiry ? closeEditedInquiry : openSavedInquiry,
  });
  useInitialFocus(formProps.form, 'name');
  return <InquiryFormView {...formProps} isEditing={inquiry !== undefined} />;
}

export function InquiryFormScreen({
  navigation,
  route,
}: StackScreenProps<'InquiryForm'>): ReactElement {
  const query = useInitialQuery(
    async repository =>
      route.params && readInquiry(repository, route.params.inquiryId),
  );
  return (
    <RecordBoundary title="Inquiry" onBack={navigation.goBack} query={query}>
      {stored => <InquiryForm {...stored} />}
    </RecordBoundary>
  );
}
