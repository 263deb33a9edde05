import type { ReactElement } from 'react';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Section } from '../../../components/ui/Section';
import { describeArea } from '../../../domain/areaText';
import type { AreaDraft } from '../../../domain/cutout';
import type { FieldProps } from '../../../hooks/useForm';
import { AreaDrawing } from './AreaDrawing';
import { AreaThumbnail } from './AreaThumbnail';

interface RoomAreaSectionProps extends FieldProps<string[]> {
  /** The floor, then any walls. `value` names the selected ones. */
  areas: readonly AreaDraft[];
}

export function RoomAreaSection({
  areas,
  value: selectedNames,
  onChange,
  error,
  handleRef,
}: RoomAreaSectionProps): ReactElement {
  const [floor] = areas;
  return (
    <Section title="To be tiled">
      {floor && <AreaDrawing area={floor} hasWallLetters={areas.length > 1} />}
      <FieldFrame error={error} handleRef={handleRef}>
        {areas.map(area => (
          <CheckRow
            key={area.name}
            label={area.name}
            description={describeArea(area)}
            trailing={<AreaThumbnail area={area} />}
            value={selectedNames.includes(area.name)}
            onChange={isChecked =>
              onChange(
                isChecked
                  ? [...selectedNames, area.name]
                  : selectedNames.filter(name => name !== area.name),
              )
            }
          />
        ))}
      </FieldFrame>
    </Section>
  );
}
