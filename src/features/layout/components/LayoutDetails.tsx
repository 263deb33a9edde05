import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import {
  describeChalkLine,
  describeChalkUse,
  describeSharedTile,
  listChalkLines,
  type AreaLayout,
} from '../../../domain/layout';
import { formatCount } from '../../../domain/numberFormat';
import type { Surface } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';
import { CutListSection } from './CutListSection';

function Instruction({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.instruction}>
      <Icon name={icon} size={20} color="primary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

function UnmemoizedLayoutDetails({
  layout,
  surface,
}: {
  layout: AreaLayout;
  surface: Surface;
}): ReactElement {
  const chalkLines = listChalkLines(layout.input);
  const { sharedTiles, fullTileCount, cutTileCount, requiredTileCount } =
    layout.plan;
  const savedTileCount = fullTileCount + cutTileCount - requiredTileCount;
  return (
    <>
      {chalkLines.length > 0 && (
        <Section title="Chalk lines">
          {chalkLines.map((line, index) => (
            <Instruction
              key={index}
              icon={
                line.axis === 'x'
                  ? 'arrow-expand-horizontal'
                  : 'arrow-expand-vertical'
              }
              text={describeChalkLine(line, surface)}
            />
          ))}
          <Text variant="meta" color="muted">
            {describeChalkUse(chalkLines, surface)}
          </Text>
        </Section>
      )}
      <CutListSection layout={layout} surface={surface} />
      {sharedTiles.length > 0 && (
        <Section
          title="Offcuts"
          accessory={
            savedTileCount > 0 && (
              <Text variant="metaStrong" color="success">
                {`Saves ${formatCount(savedTileCount, 'tile')}`}
              </Text>
            )
          }
        >
          {sharedTiles.map((sharedTile, index) => (
            <Instruction
              key={index}
              icon="content-cut"
              text={describeSharedTile(sharedTile)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

/** The setting-out, the cut list and the pieces that share a tile. */
export const LayoutDetails = memo(UnmemoizedLayoutDetails);

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', gap: spacing.m },
  text: { flex: 1 },
});
