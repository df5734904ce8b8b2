import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ForegroundColor } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles[variant], { color: theme[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
