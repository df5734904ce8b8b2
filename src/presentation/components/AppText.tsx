import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ForegroundColor } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const MAX_FONT_SCALE = 2;
// Above this size, the words of a heading are wider than a phone.
const MAX_FONT_SIZE = 34;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ForegroundColor;
  isCentered?: boolean;
  isMonospace?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isMonospace,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / TEXT_VARIANTS[variant].fontSize,
      )}
      {...textProps}
      style={[
        styles[variant],
        { color: theme[color] },
        isCentered && styles.centered,
        isMonospace && styles.monospace,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { maxWidth: '100%', textAlign: 'center' },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
