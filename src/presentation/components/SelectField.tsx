import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Touchable } from './Touchable';

interface SelectFieldProps<T> {
  label: string;
  icon?: IconName;
  options: Option<T>[];
  selectedValue: T;
  onSelect: (value: T) => void;
}

/** Looks like a `TextField`, and opens a sheet of options. */
export function SelectField<T>({ label, icon, ...optionProps }: SelectFieldProps<T>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    optionProps.options.find(option => option.value === optionProps.selectedValue)?.label ?? '';

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={styles.box}
      >
        {icon && <Icon name={icon} size={20} />}
        <AppText numberOfLines={1} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name="expand-more" />
      </Touchable>
      {isOpen && <OptionSheet {...optionProps} title={label} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    gap: 10,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.md,
    backgroundColor: theme.surface,
  },
  value: { flex: 1 },
}));
