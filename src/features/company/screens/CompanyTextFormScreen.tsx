import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { parseCompanyTextForm } from '../../../domain/forms/companyForms';
import type { CompanyTextKey } from '../../../domain/types';
import type { Deletion } from '../../../hooks/useDeletion';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialFocus } from '../../../hooks/useInitialFocus';
import { useInitialQuery } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { COMPANY_PAGES } from '../companyPages';
import { CompanyTextFormView } from './CompanyTextFormScreen.view';

interface CompanyTextFormProps {
  textKey: CompanyTextKey;
  body: string;
}

function CompanyTextForm({
  textKey,
  body,
}: CompanyTextFormProps): ReactElement {
  const deletion: Deletion = {
    noun: 'text',
    message: `The ${COMPANY_PAGES[textKey].label} page will be empty.`,
    write: ({ company }) => company.saveText(textKey, ''),
  };
  const formProps = useFormScreen({
    initialValues: { body },
    parse: parseCompanyTextForm,
    write: ({ company }, fields) => company.saveText(textKey, fields.body),
    deletion: body ? deletion : undefined,
  });
  useInitialFocus(formProps.form, 'body');
  return <CompanyTextFormView {...formProps} textKey={textKey} />;
}

export function CompanyTextFormScreen({
  navigation,
  route,
}: StackScreenProps<'CompanyTextForm'>): ReactElement {
  const { textKey } = route.params;
  const query = useInitialQuery(
    async ({ company }) => (await company.getText(textKey))?.body ?? '',
  );
  return (
    <RecordBoundary
      title={COMPANY_PAGES[textKey].label}
      onBack={navigation.goBack}
      query={query}
    >
      {body => <CompanyTextForm textKey={textKey} body={body} />}
    </RecordBoundary>
  );
}
