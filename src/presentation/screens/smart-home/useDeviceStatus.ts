import { useTranslation } from 'react-i18next';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import { describeSmartDevice, describeTarget } from '../../../i18n/describe-smart-device';
import { formatCelsius } from '../../../i18n/format-measurement';
import { joinDetails } from '../../hooks/useFormat';
import { useTimeLabels } from './useTimeLabels';

/** The line under a device's name, and its parts. */
export function useDeviceStatus(device: SmartDevice) {
  const { t, i18n } = useTranslation();
  const { formatUpcomingTime } = useTimeLabels();

  function describeState(): string | undefined {
    if (device.kind !== 'thermostat' || !device.present) {
      return describeSmartDevice(t, i18n.language, device);
    }
    // The stepper already shows the target.
    return device.tempC === undefined
      ? undefined
      : t('smartHome.state.measured', { temperature: formatCelsius(i18n.language, device.tempC) });
  }

  function describeSchedule(): string | undefined {
    const nextChange = device.thermostat?.nextChange;
    // A cached list can be older than its next change.
    if (!device.present || !nextChange || nextChange.startsAt < Date.now()) {
      return undefined;
    }
    return t('smartHome.state.nextChange', {
      target: describeTarget(t, i18n.language, nextChange.target),
      time: formatUpcomingTime(nextChange.startsAt),
    });
  }

  const groupText = device.memberAins && t('smartHome.group');
  const stateText = describeState();
  const scheduleText = describeSchedule();
  return {
    groupText,
    stateText,
    scheduleText,
    statusLine: joinDetails(groupText, stateText, scheduleText),
  };
}
