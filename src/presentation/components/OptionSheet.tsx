import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { OptionRow } from './OptionRow';

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<T> extends BottomSheetProps {
  options: Option<T>[];
  selectedValue: T;
  /** Called after `onClose`. */
  onSelect: (value: T) => void;
}

export function OptionSheet<T>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<T>) {
  return (
    <BottomSheet {...sheetProps}>
      {options.map(({ value, label, description, icon }, index) => (
        <OptionRow
          key={index}
          leading={icon && <IconBadge name={icon} />}
          title={label}
          subtitle={description}
          isSelected={value === selectedValue}
          onPress={() => {
            sheetProps.onClose();
            onSelect(value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
