import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimedMode } from '../../../domain/smart-home/thermostat';
import type { IconName } from '../../components/Icon';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormat } from '../../hooks/useFormat';
import type { DeviceControl } from './useSmartDevices';
import { useTimeLabels } from './useTimeLabels';

const DURATIONS_SEC = [5, 10, 30, 60, 120].map(minutes => minutes * 60);
const ICONS: Record<TimedMode, IconName> = { boost: 'local-fire-department', windowOpen: 'air' };

/** Switching the mode on asks for how long. */
export function TimedModeRow({
  mode,
  device,
  isDisabled,
  onCommand,
}: DeviceControl & { mode: TimedMode }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { formatUpcomingTime } = useTimeLabels();
  const [isChoosingDuration, setIsChoosingDuration] = useState(false);
  const activeMode = device.thermostat?.[mode];
  const title = t(`smartHome.badges.${mode}`);
  const isSupported = device.thermostat?.supportsTimedModes;
  const description = t(`smartHome.timedModes.${isSupported ? mode : 'unsupported'}`);

  const describeEnd = (endsAt: number) =>
    t('smartHome.timedModes.until', { time: formatUpcomingTime(endsAt) });
  const setEndTime = (endsAt: number | undefined) =>
    onCommand({ ain: device.ain, type: mode, endsAt });
  const createItem = (durationSec: number): MenuItem => ({
    icon: 'schedule',
    label: formatDuration(durationSec),
    description: describeEnd(Date.now() + durationSec * 1000),
    onPress: () => setEndTime(Date.now() + durationSec * 1000),
  });

  return (
    <>
      <SwitchRow
        icon={ICONS[mode]}
        title={title}
        subtitle={activeMode?.endsAt ? describeEnd(activeMode.endsAt) : description}
        isOn={activeMode !== undefined}
        isDisabled={isDisabled || !isSupported}
        onChange={isOn => (isOn ? setIsChoosingDuration(true) : setEndTime(undefined))}
      />
      {isChoosingDuration && (
        <MenuSheet
          title={title}
          message={description}
          items={DURATIONS_SEC.map(createItem)}
          onClose={() => setIsChoosingDuration(false)}
        />
      )}
    </>
  );
}
