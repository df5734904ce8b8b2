import { useContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { DISABLED_OPACITY, SPACING, type ForegroundColor } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StatusBadge } from './StatusBadge';
import { SwipeContext } from './SwipeToDelete';

export interface ListRowProps {
  title: string;
  titleColor?: ForegroundColor;
  titleBadge?: string;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  /** Truncates the title and the subtitle, unless the text is large. Without it, they wrap. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** A time, a figure or a badge at the end of the row. Large text moves it under the subtitle. */
  trailing?: ReactNode;
  /** Stays at the end of the row at every text size. */
  trailingIcon?: ReactNode;
  /** A switch or a button. It stands outside the pressable area, so screen readers reach both. */
  control?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    titleColor,
    subtitle,
    subtitleColor = 'secondaryText',
    control,
    isDisabled,
    onPress,
  } = props;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? undefined : props.maxLineCount;
  const swipe = useContext(SwipeContext);
  const accessibilityProps = {
    'aria-label': props.accessibilityLabel,
    ...swipe.accessibilityProps,
  };
  const bodyStyle = [styles.body, control ? styles.bodyBeforeControl : null];
  // The subtitle is not dimmed, because it says why the row is disabled.
  const dimIcon = (icon: ReactNode) =>
    icon && isDisabled ? <View style={styles.disabled}>{icon}</View> : icon;

  const body = (
    <>
      {dimIcon(props.leading)}
      <View style={styles.texts}>
        <View style={[styles.line, hasLargeText && styles.wrapped]}>
          <AppText
            variant="bodyMedium"
            color={titleColor}
            numberOfLines={maxLineCount}
            style={[styles.title, isDisabled && styles.disabled]}
          >
            {title}
          </AppText>
          {props.titleBadge ? <StatusBadge label={props.titleBadge} /> : null}
        </View>
        {subtitle ? (
          <AppText variant="detail" color={subtitleColor} numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && <View style={[styles.line, styles.wrapped]}>{props.trailing}</View>}
      </View>
      {!hasLargeText && props.trailing}
      {dimIcon(props.trailingIcon)}
      {props.hasChevron && dimIcon(<Icon name="chevron-right" size={22} />)}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          {...accessibilityProps}
          role={props.role ?? 'button'}
          aria-checked={props.isChecked}
          disabled={isDisabled}
          onPress={swipe.isSwiped ? undefined : () => onPress()}
          style={({ pressed }) => [bodyStyle, pressed && styles.pressed]}
        >
          {body}
        </Pressable>
      ) : (
        <View
          {...accessibilityProps}
          accessible
          role="group"
          aria-disabled={isDisabled}
          style={bodyStyle}
        >
          {body}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 60,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  bodyBeforeControl: { paddingRight: SPACING.sm },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  title: { flexShrink: 1, maxWidth: '100%' },
  control: { paddingRight: SPACING.gap, flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: theme.pressedOverlay },
  disabled: { opacity: DISABLED_OPACITY },
}));
