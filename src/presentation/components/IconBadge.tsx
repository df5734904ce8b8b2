import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isSquare?: boolean;
}

/** An icon on a tinted circle, or on the rounded square of a settings row. */
export function IconBadge({ name, tone = 'primary', size = 40, isSquare }: IconBadgeProps) {
  const theme = useTheme();
  const borderRadius = isSquare ? 10 : size / 2;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: theme.tint[tone] },
      ]}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
