import type { ReactElement } from 'react';
import type glyphMap from 'react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import MaterialCommunityIcons from 'react-native-vector-icons/MaterialCommunityIcons';
import type { ColorName, ToneVariant } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

/** An unknown name would render "?", so the compiler checks it against the font. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the tone's foreground. */
  tone?: ToneVariant;
}

/** Decorative: the control around it supplies the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'muted',
  tone,
}: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
}
