import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  value?: string;
  badge?: BadgeProps;
  /** Only `link` shows a chevron. */
  variant?: 'link' | 'action' | 'danger';
}

export function MenuRow({
  label,
  onPress,
  icon,
  value,
  badge,
  variant = 'link',
}: MenuRowProps): ReactElement {
  const isDanger = variant === 'danger';
  return (
    <Touchable
      label={[label, value, badge?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={isDanger ? 'danger' : 'muted'} />}
      <Text
        variant="menu"
        color={isDanger ? 'danger' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      {Boolean(value) && (
        <Text
          color="muted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {badge && <Badge {...badge} />}
      {variant === 'link' && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: size.bar,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
  },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
});
