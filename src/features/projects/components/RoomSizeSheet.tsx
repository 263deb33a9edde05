import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  parseRoomSizeForm,
  toRoomSizeValues,
  type RoomSizeValues,
} from '../../../domain/forms/roomSizeForm';
import { formatDimensions } from '../../../domain/numberFormat';
import type { Area } from '../../../domain/types';
import type { SaveStatus } from '../../../hooks/useSave';
import { spacing } from '../../../theme/tokens';
import { NetAreaSummary } from './NetAreaSummary';

const FIELDS = [
  { name: 'length', label: 'Length' },
  { name: 'width', label: 'Width' },
  { name: 'height', label: 'Wall height' },
] as const;

interface RoomSizeSheetProps {
  areas: readonly Area[];
  saveStatus: SaveStatus;
  onSave: (resizedAreas: Area[]) => void;
  onClose: () => void;
}

function ResizedAreas({
  values,
  areas,
}: {
  values: RoomSizeValues;
  areas: readonly Area[];
}): ReactElement {
  const result = parseRoomSizeForm(values, areas);
  return (
    <View style={styles.areas}>
      {(result.ok ? result.value : areas).map(area => (
        <ValueRow
          key={area.id}
          label={area.name}
          value={
            result.ok ? formatDimensions(area.lengthMm, area.widthMm) : '–'
          }
        />
      ))}
      <NetAreaSummary areas={result.ok ? result.value : null} />
    </View>
  );
}

/** Resizes a room's floor and walls together, and shows each one's size before it is saved. */
export function RoomSizeSheet({
  areas,
  saveStatus,
  onSave,
  onClose,
}: RoomSizeSheetProps): ReactElement {
  const initialValues = toRoomSizeValues(areas);
  return (
    <FormSheet
      title="Change room size"
      initialValues={initialValues}
      parse={values => parseRoomSizeForm(values, areas)}
      submitLabel="Save"
      saveStatus={saveStatus}
      onSubmit={onSave}
      onClose={onClose}
      renderFields={form => (
        <>
          <FieldRow>
            {FIELDS.filter(({ name }) => initialValues[name] !== '').map(
              ({ name, label }) => (
                <NumberField
                  key={name}
                  label={label}
                  unit="m"
                  {...form.getFieldProps(name)}
                />
              ),
            )}
          </FieldRow>
          <ResizedAreas values={form.values} areas={areas} />
          <Text variant="meta" color="muted">
            Cutouts, deductions and layouts are kept. Saved estimates and quotes
            keep their figures.
          </Text>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ areas: { gap: spacing.xs } });
