import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { describeArea } from '../../../domain/areaText';
import type { LayoutDraft, PlannedDraft } from '../../../domain/layout';
import { formatTileSize } from '../../../domain/tileSizes';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';
import { getDraftTitle } from '../areaLabels';

interface SummaryRowProps {
  draft: LayoutDraft & PlannedDraft;
  onEditSizes: () => void;
}

export function SummaryRow({
  draft,
  onEditSizes,
}: SummaryRowProps): ReactElement {
  const styles = useStyles();
  const { area, settings, stored } = draft;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {getDraftTitle(draft) || describeArea(area)}
          </Text>
          {stored?.area.isSample && <SampleBadge />}
        </View>
        <Text variant="meta" color="muted">
          {`${formatTileSize(settings)} mm tile · ${settings.jointWidthMm} mm joint`}
        </Text>
      </View>
      <Button variant="text" label="Edit sizes" onPress={onEditSizes} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.s,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.s,
  },
  title: { flexShrink: 1 },
}));
