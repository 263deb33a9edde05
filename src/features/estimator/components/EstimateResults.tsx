import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import { calculateEstimateAreaMm2 } from '../../../domain/estimate';
import {
  describeBags,
  describeBoxCoverage,
  describeEstimateCosts,
  GROUT_NOTICE,
  summarizeEstimateInput,
  type Estimate,
} from '../../../domain/estimateText';
import { formatAreaValue, formatNumber } from '../../../domain/numberFormat';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';

interface EstimateProps {
  estimate: Estimate;
}

interface FigureProps {
  value: string;
  unit: string;
  isMain?: boolean;
}

function Figure({ value, unit, isMain }: FigureProps): ReactElement {
  const styles = useStyles();
  const color = isMain ? 'onBrand' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${unit}`}
      style={[styles.figure, isMain && styles.mainFigure]}
    >
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <Text color={color}>{unit}</Text>
    </View>
  );
}

function Quantities({ estimate }: EstimateProps): ReactElement {
  const styles = useStyles();
  const { inputs, results } = estimate;
  return (
    <Section isList>
      <View style={styles.summary}>
        <Text variant="meta" color="muted">
          {summarizeEstimateInput(inputs)}
        </Text>
        <View style={styles.figures}>
          <Figure
            isMain
            value={formatNumber(results.boxCount)}
            unit={results.boxCount === 1 ? 'box' : 'boxes'}
          />
          <Figure
            value={formatNumber(results.tileCount)}
            unit={results.tileCount === 1 ? 'tile' : 'tiles'}
          />
          <Figure
            value={formatAreaValue(calculateEstimateAreaMm2(inputs.areas))}
            unit="m² net"
          />
        </View>
        <Text variant="meta" color="muted">
          {describeBoxCoverage(estimate)}
        </Text>
      </View>
      <ListRow
        leading={<IconTile icon="sack" />}
        title="Grout"
        subtitle={describeBags(results.groutBagCount, inputs.groutBagKg)}
        value={`${formatNumber(results.groutKg, 1)} kg`}
      />
      <View style={styles.notice}>
        <Notice tone="warning" message={GROUT_NOTICE} />
      </View>
      {inputs.adhesive && results.adhesive && (
        <ListRow
          leading={<IconTile icon="pail-outline" />}
          title="Adhesive"
          subtitle={describeBags(
            results.adhesive.bagCount,
            inputs.adhesive.bagKg,
          )}
          value={`${formatNumber(results.adhesive.kg, 1)} kg`}
        />
      )}
      <ListRow
        leading={<IconTile icon="calendar-clock-outline" />}
        title="Working days"
        subtitle={`Laying ${formatNumber(inputs.dailyOutputM2)} m² a day`}
        value={formatNumber(results.workingDayCount)}
      />
    </Section>
  );
}

function Costs({ estimate }: EstimateProps): ReactElement {
  const styles = useStyles();
  const { material, labor, total, unpricedItems } =
    describeEstimateCosts(estimate);
  return (
    <Section isList>
      <ListRow
        leading={<IconTile icon="package-variant-closed" />}
        title="Material cost"
        subtitle={material.breakdown}
        value={material.amount}
        badge={
          material.isPartial
            ? { label: 'Incomplete', tone: 'warning' }
            : undefined
        }
      />
      <ListRow
        leading={<IconTile icon="hammer-wrench" />}
        title="Labor cost"
        subtitle={labor.breakdown}
        value={labor.amount}
      />
      <View style={styles.total}>
        {total === null ? (
          <Text variant="meta" color="muted">
            A total needs a price for {unpricedItems}.
          </Text>
        ) : (
          <ValueRow variant="total" label="Total before tax" value={total} />
        )}
      </View>
    </Section>
  );
}

export function EstimateResults({ estimate }: EstimateProps): ReactElement {
  return (
    <>
      <Quantities estimate={estimate} />
      <Costs estimate={estimate} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: {
    gap: spacing.m,
    padding: spacing.l,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // A large figure widens its card, and the other cards wrap.
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    padding: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  mainFigure: { backgroundColor: colors.brand },
  notice: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  total: { padding: spacing.l },
}));
