import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { Text } from './Text';

const STEP_DIAMETER = 24;

interface SectionProps {
  title?: string;
  /** A number in a circle before the title. */
  step?: number;
  /** A caption at the end of the title row. */
  accessory?: ReactNode;
  /** A text button at the end of the title row. */
  action?: ReactNode;
  /** For full-width rows, which bring their own padding. */
  isList?: boolean;
  children: ReactNode;
}

function StepNumber({ step }: { step: number }): ReactElement {
  const styles = useStyles();
  const diameter = STEP_DIAMETER * useWindowDimensions().fontScale;
  return (
    <View style={[styles.step, { width: diameter, height: diameter }]}>
      <Text variant="metaStrong" color="onPrimary">
        {step}
      </Text>
    </View>
  );
}

/** A white block. The page shows as a grey band between two of them. */
export function Section({
  title,
  step,
  accessory,
  action,
  isList,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.header}>
          {step !== undefined && <StepNumber step={step} />}
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
          {action && <View style={styles.action}>{action}</View>}
        </View>
      )}
      <View
        style={
          !isList && [
            styles.body,
            title !== undefined && styles.bodyBelowHeader,
          ]
        }
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { backgroundColor: colors.surface, marginBottom: spacing.s },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.s,
    minHeight: 52,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.xs,
  },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.s },
  // Offsets a text button's padding, so that its label aligns with the gutter.
  action: { marginHorizontal: -spacing.s },
  body: { padding: spacing.l, gap: spacing.m },
  bodyBelowHeader: { paddingTop: 0 },
}));
