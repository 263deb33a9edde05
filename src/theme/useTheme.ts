import { createContext, useContext } from 'react';
import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tone,
  type ToneVariant,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneVariant, Tone>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
