import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterTabsProps<T extends string> {
  values: readonly T[];
  selectedValue: T;
  getLabel: (value: T) => string;
  onSelect: (value: T) => void;
  /** In a header the pills scroll in one line. Elsewhere they wrap, so that none is hidden. */
  isInHeader?: boolean;
}

/** A row of pills on a surface. The selected one is filled. */
export function FilterTabs<T extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  isInHeader,
}: FilterTabsProps<T>) {
  const styles = useStyles();
  const pills = values.map(value => {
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
  });

  return isInHeader ? (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollingRow}
    >
      {pills}
    </ScrollView>
  ) : (
    <View role="radiogroup" style={styles.wrappingRow}>
      {pills}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  scroll: { flexGrow: 0 },
  scrollingRow: { paddingHorizontal: SPACING.md, gap: 6 },
  wrappingRow: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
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
