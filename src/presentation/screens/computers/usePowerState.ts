import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Computer } from '../../../domain/computers/computer';
import { getPowerState } from '../../../domain/computers/power-state';
import { hostsQuery } from '../../../infrastructure/queries/hosts.query';
import {
  clearWakeDeadline,
  getWakeDeadlinesStore,
  wakeComputer,
} from '../../../infrastructure/services/computers/wake.service';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useCountdown } from '../../hooks/useCountdown';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useToast } from '../../providers/ToastProvider';

const IDLE_POLL_INTERVAL_MS = 30_000;
const WAKING_POLL_INTERVAL_MS = 3000;

/** Follows a computer in the router's device list, and announces when a woken one is online. */
export function usePowerState(computer: Computer, isAgentConnected = false) {
  const { t } = useTranslation();
  const app = useApp();
  const showToast = useToast();
  const isRouterOffline = useIsOffline();
  const wakeDeadline = useStore(getWakeDeadlinesStore(app), deadlines => deadlines[computer.id]);
  const isWaking = useCountdown(wakeDeadline ?? 0) > 0;
  const hosts = useRouterQuery(hostsQuery, {
    pollIntervalMs: isWaking ? WAKING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  });
  const wake = useAppMutation(() => wakeComputer(app, computer), {
    successMessage: t('computers.wake.sent', { name: computer.name }),
  });

  // The router can list one MAC address several times, once for each IP address.
  const devices = hosts.data?.filter(({ mac }) => mac === computer.mac) ?? [];
  const device = devices.find(({ active }) => active) ?? devices[0];
  const state = getPowerState({
    isAgentConnected,
    isListedAsActive: isRouterOffline || hosts.error ? undefined : device?.active,
    hasWakeRequest: wakeDeadline !== undefined,
    isWaking,
  });

  const hasWoken = state === 'online' && wakeDeadline !== undefined;
  useEffect(() => {
    if (hasWoken) {
      clearWakeDeadline(app, computer.id);
      showToast({ message: t('computers.wake.online', { name: computer.name }) });
    }
  }, [app, computer.id, computer.name, hasWoken, showToast, t]);

  return { state, device, hosts, wake, canWake: !isRouterOffline };
}

export type PowerControl = ReturnType<typeof usePowerState>;
