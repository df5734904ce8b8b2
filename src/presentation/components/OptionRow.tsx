import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** An outlined choice. The selected one has a primary border, a tint and a check. */
export function OptionRow({
  isSelected,
  trailing,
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
        trailing={
          <>
            {trailing}
            {isSelected && <Icon name="check-circle" color="primary" />}
          </>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  option: {
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  selected: { borderColor: theme.primary, backgroundColor: theme.tint.primary },
}));
