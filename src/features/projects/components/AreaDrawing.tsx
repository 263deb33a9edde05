import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { describeArea } from '../../../domain/areaText';
import type { AreaDraft } from '../../../domain/cutout';
import { formatMetres } from '../../../domain/numberFormat';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';
import { AreaShape, type CutoutHighlight } from './AreaShape';

const MAX_WIDTH = 168;
const MAX_HEIGHT = 120;

interface AreaDrawingProps {
  area: AreaDraft;
  highlight?: CutoutHighlight;
  /** Letters the edges of a room's floor A to D. */
  hasWallLetters?: boolean;
}

export function AreaDrawing({
  area,
  highlight,
  hasWallLetters,
}: AreaDrawingProps): ReactElement {
  const styles = useStyles();
  const length = `${formatMetres(area.lengthMm)} m`;
  const width = `${formatMetres(area.widthMm)} m`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing to scale, ${describeArea(area)}`}
      style={styles.panel}
    >
      <Text variant="caption" color="muted">
        {hasWallLetters ? `A · ${length}` : length}
      </Text>
      <View style={styles.row}>
        <Text variant="caption" color="muted" align="right" style={styles.side}>
          {hasWallLetters ? 'D' : ''}
        </Text>
        <AreaShape
          area={area}
          highlight={highlight}
          maxWidth={MAX_WIDTH}
          maxHeight={MAX_HEIGHT}
          fillColor="fullTile"
          backgroundColor="inset"
        />
        <Text variant="caption" color="muted" style={styles.side}>
          {hasWallLetters ? `B\n${width}` : width}
        </Text>
      </View>
      {hasWallLetters && (
        <Text variant="caption" color="muted">
          C
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.m,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
  },
  side: { flex: 1 },
}));
