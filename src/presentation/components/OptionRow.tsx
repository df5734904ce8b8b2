import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** An outlined choice. The selected one has a primary border, a tint and a check. */
export function OptionRow({
  isSelected,
  role = 'radio',
  ...rowProps
}: ListRowProps & { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <ListRow
        {...rowProps}
        role={role}
        isChecked={isSelected}
        subtitleColor={isSelected ? 'neutral' : undefined}
        trailingIcon={isSelected && <Icon name="check-circle" color="primary" />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  option: {
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.md,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  selected: { borderColor: theme.primary, backgroundColor: theme.tint.primary },
}));
