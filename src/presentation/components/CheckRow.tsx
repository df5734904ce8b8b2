import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

interface CheckRowProps extends ListRowProps {
  role: keyof typeof ICONS_BY_ROLE;
  isChecked: boolean;
}

/** A list row with a checkbox or a radio button. */
export function CheckRow(props: CheckRowProps) {
  const { role, isChecked } = props;
  const icon = ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...props}
      trailingIcon={<Icon name={icon} color={isChecked ? 'primary' : 'secondaryText'} />}
    />
  );
}
