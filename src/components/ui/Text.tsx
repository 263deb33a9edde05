import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { ColorName } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For figures that line up in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
