import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  /** A number in a circle before the title. */
  step?: number;
  /** A text button or a caption, at the end of the title row. */
  accessory?: ReactNode;
  /** For full-width rows, which bring their own padding. */
  isList?: boolean;
  children: ReactNode;
}

/** A white block. The page shows as a grey band between two of them. */
export function Section({
  title,
  step,
  accessory,
  isList,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.header}>
          {step !== undefined && (
            <View style={styles.step}>
              <Text variant="metaStrong" color="onPrimary">
                {step}
              </Text>
            </View>
          )}
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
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
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  body: { padding: spacing.l, gap: spacing.m },
  bodyBelowHeader: { paddingTop: 0 },
}));
