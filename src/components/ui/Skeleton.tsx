import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';

/** Most reads finish sooner, and a skeleton that flashes looks slower than none. */
const DELAY_MS = 150;
const TITLE_WIDTHS = ['55%', '70%', '45%', '62%', '50%'] as const;

export function Skeleton(): ReactElement {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label="Loading">
      {isVisible &&
        TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={[styles.bar, { width }]} />
            <View style={[styles.bar, styles.subtitle]} />
          </View>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    padding: spacing.l,
    gap: spacing.m,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  bar: {
    height: 14,
    borderRadius: radius.badge,
    backgroundColor: colors.divider,
  },
  subtitle: { width: '35%', height: 10 },
}));
