import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterTabsProps<T extends string> {
  values: readonly T[];
  selectedValue: T;
  getLabel: (value: T) => string;
  onSelect: (value: T) => void;
  /** Adds the screen's side margins inside the scrolling area, for use in a header. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A scrolling row of pills on a surface. The selected one is filled. */
export function FilterTabs<T extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  isInset,
  style,
}: FilterTabsProps<T>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={[styles.row, isInset && styles.inset]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText variant="label" color={isSelected ? 'onTone' : 'secondaryText'}>
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(theme => ({
  scroll: { flexGrow: 0 },
  row: { gap: 6 },
  inset: { paddingHorizontal: SPACING.md },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    backgroundColor: theme.background,
  },
  selectedPill: { backgroundColor: theme.primary },
}));
