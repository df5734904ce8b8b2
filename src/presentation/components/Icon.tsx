import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ForegroundColor } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = 24, color = 'secondaryText' }: IconProps) {
  const theme = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={theme[color]} />;
}
