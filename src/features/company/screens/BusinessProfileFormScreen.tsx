import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import {
  BLANK_BUSINESS_PROFILE,
  parseBusinessProfileForm,
  toBusinessProfileFormValues,
  type BusinessProfileFormValues,
} from '../../../domain/forms/companyForms';
import type { Deletion } from '../../../hooks/useDeletion';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialFocus } from '../../../hooks/useInitialFocus';
import { useInitialQuery } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { BusinessProfileFormView } from './BusinessProfileFormScreen.view';

const PROFILE_DELETION: Deletion = {
  noun: 'business profile',
  message:
    'Quotes and orders are then shared without your name, contact details and terms.',
  write: ({ company }) => company.saveProfile(BLANK_BUSINESS_PROFILE),
};

function BusinessProfileForm({
  initialValues,
}: {
  initialValues: BusinessProfileFormValues;
}): ReactElement {
  const formProps = useFormScreen({
    initialValues,
    parse: parseBusinessProfileForm,
    write: ({ company }, profile) => company.saveProfile(profile),
    deletion: initialValues.name ? PROFILE_DELETION : undefined,
  });
  useInitialFocus(formProps.form, 'name');
  return <BusinessProfileFormView {...formProps} />;
}

export function BusinessProfileFormScreen({
  navigation,
}: StackScreenProps<'BusinessProfileForm'>): ReactElement {
  const query = useInitialQuery(async ({ company }) =>
    toBusinessProfileFormValues(await company.getProfile()),
  );
  return (
    <RecordBoundary
      title="Business details"
      onBack={navigation.goBack}
      query={query}
    >
      {values => <BusinessProfileForm initialValues={values} />}
    </RecordBoundary>
  );
}
