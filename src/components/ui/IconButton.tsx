import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'muted' | 'tinted';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      {variant === 'tinted' ? (
        <IconTile icon={icon} />
      ) : (
        <Icon
          name={icon}
          size={24}
          color={variant === 'plain' ? 'text' : 'muted'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.control },
});
