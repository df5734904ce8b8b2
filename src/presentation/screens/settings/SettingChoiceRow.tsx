import { useState } from 'react';
import type { Settings } from '../../../domain/settings';
import type { IconName } from '../../components/Icon';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { useSetting } from '../../hooks/useSetting';

interface SettingChoiceRowProps<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  title: string;
  options: Option<Settings[Name]>[];
}

export function SettingChoiceRow<Name extends keyof Settings>({
  name,
  icon,
  title,
  options,
}: SettingChoiceRowProps<Name>) {
  const [value, setValue] = useSetting(name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={setValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
