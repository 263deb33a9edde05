import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Button } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useDependencies } from '../../../contexts/DependenciesContext';
import {
  CUTOUT_KIND_LABELS,
  omitCutout,
  type AreaDraft,
} from '../../../domain/cutout';
import {
  findDefaultArea,
  listAreasAccepting,
} from '../../../domain/cutoutDefaults';
import {
  createCutoutFormValues,
  toCutoutFormValues,
  type CutoutFormValues,
} from '../../../domain/forms/cutoutForm';
import { formatArea, formatDimensions } from '../../../domain/numberFormat';
import {
  CUTOUT_KINDS,
  type Cutout,
  type CutoutKind,
} from '../../../domain/types';
import type { FieldProps } from '../../../hooks/useForm';
import { spacing } from '../../../theme/tokens';
import { CutoutSheet } from './CutoutSheet';

const ICONS: Record<CutoutKind, IconName> = {
  door: 'door',
  window: 'window-closed-variant',
  fixture: 'bathtub-outline',
  corner: 'floor-plan',
};

/** Each area's name is its key, so the names are distinct. */
type CutoutSectionProps = Omit<FieldProps<AreaDraft[]>, 'onNext'>;

/** Lists and edits the cutouts of one area, or of a room's floor and walls. */
export function CutoutSection({
  value: areas,
  onChange,
  error,
  handleRef,
}: CutoutSectionProps): ReactElement {
  const { generateId } = useDependencies();
  const [sheet, setSheet] = useState<{
    values: CutoutFormValues;
    isNew: boolean;
  } | null>(null);
  const otherAreas = sheet ? omitCutout(areas, sheet.values.id) : areas;

  function addCutout(kind: CutoutKind): void {
    const area = findDefaultArea(kind, areas);
    if (area) {
      setSheet({
        values: createCutoutFormValues(generateId(), kind, area),
        isNew: true,
      });
    }
  }

  function editCutout(cutout: Cutout, area: AreaDraft): void {
    const cutouts = area.cutouts.filter(other => other !== cutout);
    setSheet({
      values: toCutoutFormValues(cutout, { ...area, cutouts }),
      isNew: false,
    });
  }

  function applyChange(changedArea?: AreaDraft): void {
    setSheet(null);
    onChange(
      otherAreas.map(area =>
        area.name === changedArea?.name ? changedArea : area,
      ),
    );
  }

  return (
    <Section title="Cutouts" isList>
      {areas.flatMap(area =>
        area.cutouts.map(cutout => (
          <ListRow
            key={cutout.id}
            leading={<IconTile icon={ICONS[cutout.kind]} />}
            title={CUTOUT_KIND_LABELS[cutout.kind]}
            subtitle={[
              areas.length > 1 && area.name,
              formatDimensions(cutout.lengthMm, cutout.widthMm),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={`−${formatArea(cutout.lengthMm * cutout.widthMm)}`}
            onPress={() => editCutout(cutout, area)}
          />
        )),
      )}
      <View style={styles.footer}>
        {areas.every(area => area.cutouts.length === 0) && (
          <Text variant="meta" color="muted">
            Take out what is not tiled, such as an opening or the corner of an
            L-shaped room.
          </Text>
        )}
        <FieldFrame error={error} handleRef={handleRef}>
          <View style={styles.buttons}>
            {CUTOUT_KINDS.filter(
              kind => listAreasAccepting(kind, areas).length > 0,
            ).map(kind => (
              <Button
                key={kind}
                variant="text"
                icon="plus"
                label={`Add ${kind}`}
                onPress={() => addCutout(kind)}
              />
            ))}
          </View>
        </FieldFrame>
      </View>
      {sheet && (
        <CutoutSheet
          initialValues={sheet.values}
          areas={listAreasAccepting(sheet.values.kind, otherAreas)}
          onSubmit={applyChange}
          onRemove={sheet.isNew ? undefined : () => applyChange()}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.l, paddingBottom: spacing.s },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.s,
    paddingTop: spacing.xs,
  },
});
