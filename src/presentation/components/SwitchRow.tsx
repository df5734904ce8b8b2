import type { Tone } from '../constants/theme';
import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { SettingsRow } from './SettingsRow';
import { ToggleSwitch, type SwitchState } from './ToggleSwitch';

interface SwitchRowProps
  extends SwitchState, Pick<ListRowProps, 'title' | 'subtitle' | 'subtitleColor' | 'leading'> {
  /** The icon of a settings row. A content row passes `leading` instead. */
  icon?: IconName;
  tone?: Tone;
}

/** A row with a switch that is named after its title. */
export function SwitchRow({ icon, tone, isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  const control = (
    <ToggleSwitch label={rowProps.title} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />
  );
  return icon ? (
    <SettingsRow {...rowProps} icon={icon} tone={tone} control={control} />
  ) : (
    <ListRow {...rowProps} control={control} />
  );
}
