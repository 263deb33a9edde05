import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { describeArea } from '../../../domain/areaText';
import type { LayoutFormValues } from '../../../domain/forms/layoutForm';
import type { StoredArea } from '../../../domain/layout';
import type { Form } from '../../../hooks/useForm';
import { getSurfaceIcon } from '../areaLabels';
import {
  SpacingFields,
  SurfaceFields,
  TileFields,
} from '../components/LayoutFields';

interface LayoutSetupViewProps {
  form: Form<LayoutFormValues>;
  /** Null while the surface is typed. */
  stored: StoredArea | null;
  onPickArea: () => void;
  onPlan: () => void;
  onBack: () => void;
}

export function LayoutSetupView({
  form,
  stored,
  onPickArea,
  onPlan,
  onBack,
}: LayoutSetupViewProps): ReactElement {
  return (
    <FormScreen
      title="Layout"
      saveLabel="Plan layout"
      onSave={onPlan}
      onBack={onBack}
    >
      <Section
        step={1}
        title="Surface"
        isList={stored !== null}
        action={
          <Button
            variant="text"
            label={stored ? 'Change area' : 'From a project'}
            onPress={onPickArea}
          />
        }
      >
        {stored ? (
          <ListRow
            title={stored.title}
            subtitle={describeArea(stored.area)}
            isSample={stored.area.isSample}
            leading={<IconTile icon={getSurfaceIcon(stored.area)} />}
          />
        ) : (
          <SurfaceFields form={form} />
        )}
      </Section>
      <Section step={2} title="Tile">
        <TileFields form={form} />
      </Section>
      <Section step={3} title="Joints and cuts">
        <SpacingFields form={form} />
        <Text variant="meta" color="muted">
          The perimeter gap is left at walls and cutouts. The kerf is what the
          blade takes out of each cut.
        </Text>
      </Section>
    </FormScreen>
  );
}
