import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import {
  describeNotches,
  formatCutSize,
  type AreaLayout,
  type CutListEntry,
  type LayoutInput,
} from '../../../domain/layout';
import { formatCount } from '../../../domain/numberFormat';
import type { Surface } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, size, spacing } from '../../../theme/tokens';
import { PieceThumbnail } from '../drawing/PieceThumbnail';

/** Many cutouts give over a hundred entries, each with its own drawing. */
const INITIAL_ROW_COUNT = 40;

interface CutRowProps {
  entry: CutListEntry;
  input: LayoutInput;
  surface: Surface;
}

function CutRow({ entry, input, surface }: CutRowProps): ReactElement {
  const styles = useStyles();
  const cutSize = formatCutSize(entry, input);
  const count = formatCount(entry.pieceCount, 'piece');
  const notches = describeNotches(entry, input, surface);
  return (
    <View
      accessible
      role="group"
      aria-label={[entry.letter, cutSize, count, ...notches].join(', ')}
      style={styles.row}
    >
      <View style={styles.letter}>
        <Text variant="metaStrong" color="onCutTile">
          {entry.letter}
        </Text>
      </View>
      <View style={styles.texts}>
        <View style={styles.summary}>
          <Text variant="rowTitle" isTabular>
            {cutSize}
          </Text>
          <Text variant="meta" color="muted" isTabular>
            {count}
          </Text>
        </View>
        {notches.map((notch, index) => (
          <Text key={index} variant="meta" color="muted">
            {notch}
          </Text>
        ))}
      </View>
      <PieceThumbnail entry={entry} input={input} surface={surface} />
    </View>
  );
}

export function CutListSection({
  layout: { input, plan },
  surface,
}: {
  layout: AreaLayout;
  surface: Surface;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { cutList } = plan;
  if (cutList.length === 0) {
    return (
      <Section title="Cut list">
        <Text color="muted">Nothing to cut. Every tile goes down whole.</Text>
      </Section>
    );
  }
  const entries = isExpanded ? cutList : cutList.slice(0, INITIAL_ROW_COUNT);
  return (
    <Section title="Cut list" isList>
      {entries.map(entry => (
        <CutRow
          key={entry.letter}
          entry={entry}
          input={input}
          surface={surface}
        />
      ))}
      {entries.length < cutList.length && (
        <MenuRow
          variant="action"
          icon="chevron-down"
          label={`Show all ${cutList.length} cuts`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: size.control,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xs + 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  letter: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.cutTile,
  },
  texts: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
}));
