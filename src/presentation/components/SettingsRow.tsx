import type { Tone } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow, type ListRowProps } from './ListRow';

interface SettingsRowProps extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
  tone?: Tone;
  isDestructive?: boolean;
}

export function SettingsRow({ icon, tone, isDestructive, ...rowProps }: SettingsRowProps) {
  // Between an icon and a control, the words of large text would not fit on a line.
  const hasRoomForIcon = !useHasLargeText() || !rowProps.control;
  return (
    <ListRow
      leading={
        hasRoomForIcon && (
          <IconBadge name={icon} tone={isDestructive ? 'error' : tone} size={36} isSquare />
        )
      }
      titleColor={isDestructive ? 'error' : undefined}
      hasChevron={rowProps.onPress !== undefined && !rowProps.control && !isDestructive}
      {...rowProps}
    />
  );
}
