import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../../components/screen/RecordBoundary';
import { useSettings } from '../../../../contexts/SettingsContext';
import {
  parseMaterialForm,
  toMaterialFormValues,
} from '../../../../domain/forms/materialForm';
import type { MaterialSummary } from '../../../../domain/types';
import { useFormScreen } from '../../../../hooks/useFormScreen';
import { useInitialQuery } from '../../../../hooks/useQuery';
import { useRecordId } from '../../../../hooks/useRecordId';
import type { StackScreenProps } from '../../../../navigation/types';
import { MaterialFormView } from './MaterialFormScreen.view';

interface MaterialFormProps {
  projectId: string;
  material: MaterialSummary | undefined;
}

function MaterialForm({
  projectId,
  material,
}: MaterialFormProps): ReactElement {
  const id = useRecordId(material?.id);
  const { settings } = useSettings();
  const formProps = useFormScreen({
    initialValues: toMaterialFormValues(material, settings.currencyCode),
    parse: values => parseMaterialForm(values, material),
    write: ({ materials }, fields) =>
      materials.save({ ...fields, id, projectId }),
    deletion: material && {
      noun: 'material',
      message: 'Its orders stay in the project.',
      write: ({ materials }) => materials.remove(id),
    },
  });
  return <MaterialFormView {...formProps} />;
}

export function MaterialFormScreen({
  navigation,
  route,
}: StackScreenProps<'MaterialForm'>): ReactElement {
  const { projectId, materialId } = route.params;
  const query = useInitialQuery(async ({ materials }) =>
    materialId === undefined ? undefined : materials.get(materialId),
  );
  return (
    <RecordBoundary title="Material" onBack={navigation.goBack} query={query}>
      {material => <MaterialForm projectId={projectId} material={material} />}
    </RecordBoundary>
  );
}
