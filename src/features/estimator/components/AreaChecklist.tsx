import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../../components/ui/CheckRow';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  filterBySurface,
  groupAreaChoices,
  type AreaChoice,
} from '../../../domain/estimateAreas';
import {
  describeAreaSize,
  formatAreaCount,
  formatEstimateArea,
} from '../../../domain/estimateText';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';

interface AreaChecklistProps {
  choices: readonly AreaChoice[];
  selected: readonly AreaChoice[];
  onChange: (areaIds: string[]) => void;
}

function listIds(choices: readonly AreaChoice[]): string[] {
  return choices.map(({ id }) => id);
}

function SurfaceChips({
  choices,
  selected,
  onChange,
}: AreaChecklistProps): ReactElement | null {
  const floors = filterBySurface(choices, 'floor');
  const walls = filterBySurface(choices, 'wall');
  if (floors.length === 0 || walls.length === 0) {
    return null;
  }
  const options = [
    { value: 'floors', label: 'All floors', ids: listIds(floors) },
    { value: 'walls', label: 'All walls', ids: listIds(walls) },
    { value: 'both', label: 'Both', ids: listIds([...floors, ...walls]) },
  ];
  const match = options.find(
    ({ ids }) =>
      ids.length === selected.length &&
      selected.every(({ id }) => ids.includes(id)),
  );
  return (
    <ChipGroup
      label="Quick selection"
      options={options}
      value={match?.value ?? null}
      onChange={value =>
        onChange(options.find(option => option.value === value)?.ids ?? [])
      }
    />
  );
}

function describeChoice({ area, status }: AreaChoice): string {
  return status === 'estimated' ? 'Already estimated' : describeAreaSize(area);
}

export function AreaChecklist(props: AreaChecklistProps): ReactElement {
  const { choices, selected, onChange } = props;
  const styles = useStyles();
  const selectedIds = listIds(selected);
  const selectedAreas = selected.map(({ area }) => area);
  return (
    <View style={styles.list}>
      <Text variant="meta" color="muted">
        Tick the areas that take the same tile.
      </Text>
      <SurfaceChips {...props} />
      {groupAreaChoices(choices).map(group => (
        <View key={group.id}>
          <Text role="heading" variant="metaStrong" color="muted">
            {group.title}
          </Text>
          {group.choices.map(choice => (
            <CheckRow
              key={choice.id}
              label={choice.label}
              description={describeChoice(choice)}
              value={selectedIds.includes(choice.id)}
              onChange={isChecked =>
                onChange(
                  isChecked
                    ? [...selectedIds, choice.id]
                    : selectedIds.filter(id => id !== choice.id),
                )
              }
              figure={formatEstimateArea([choice.area])}
            />
          ))}
        </View>
      ))}
      <View style={styles.total}>
        <ValueRow
          variant="total"
          label={formatAreaCount(selectedAreas)}
          value={formatEstimateArea(selectedAreas)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.s },
  total: {
    padding: spacing.m,
    borderRadius: radius.smallCard,
    backgroundColor: colors.tint,
  },
}));
