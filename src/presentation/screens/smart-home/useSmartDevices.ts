import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getFavoriteDevicesStore } from '../../../data/store/smart-home.store';
import { applyCommand, type DeviceCommand } from '../../../domain/smart-home/device-command';
import { acceptsCommands, type SmartDevice } from '../../../domain/smart-home/smart-device';
import { describeError } from '../../../i18n/describe-error';
import { smartDevicesQuery } from '../../../infrastructure/queries/smart-devices.query';
import { getCommandScheduler } from '../../../infrastructure/services/smart-home/device-commands.service';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useToast } from '../../providers/ToastProvider';

const POLL_INTERVAL_MS = 10_000;

/** The props of every control. */
export interface DeviceControl {
  /** The cached state with the pending commands applied. */
  device: SmartDevice;
  isDisabled: boolean;
  onCommand: (command: DeviceCommand) => void;
}

/** Polls the devices while the screen is visible, and sends debounced commands when it is left. */
export function useSmartDevices() {
  const scheduler = getCommandScheduler(useApp(), useRouterId());
  useFocusEffect(useCallback(() => () => scheduler.flushCommands(), [scheduler]));
  return useRouterQuery(smartDevicesQuery, { pollIntervalMs: POLL_INTERVAL_MS });
}

/** Follows one cached device. A change of any other device does not render the caller again. */
export function useDeviceControl(ain: string): DeviceControl | undefined {
  const { t } = useTranslation();
  const app = useApp();
  const routerId = useRouterId();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const scheduler = getCommandScheduler(app, routerId);
  const pendingCommands = useStore(
    scheduler.pendingCommands,
    useShallow(commands => commands.filter(command => command.ain === ain)),
  );
  const { data: device } = useQuery({
    ...smartDevicesQuery.getOptions(app, routerId),
    enabled: false,
    select: devices => devices.find(candidate => candidate.ain === ain),
  });

  function submitCommand(command: DeviceCommand) {
    scheduler
      .submitCommand(command)
      .catch(error => showToast({ message: describeError(t, error), isError: true }));
  }

  return (
    device && {
      device: pendingCommands.reduce(applyCommand, device),
      isDisabled: isOffline || !acceptsCommands(device),
      onCommand: submitCommand,
    }
  );
}

export function useFavoriteAins(): string[] {
  return useStore(getFavoriteDevicesStore(useApp().storage, useRouterId()));
}
